import { readFileSync } from 'node:fs';
import { openFile } from '@evenkeel/core/transfer/files/openFile';
import { getDocumentAsync } from 'expo-document-picker';
import { files } from '@/device/files';
import { fileTexts } from '@/test/native/support/fakeFileSystem';

const OPTIONS = {
	async pace() {},
	askPassword: async (error) => (error ? Promise.reject(error) : 'harbour'),
};

test.each(['locked.zip', 'diary.xlsx'])('%s opens with only what a phone’s JavaScript has', async (name) => {
	const uri = `file:///cache/DocumentPicker/${name}`;
	fileTexts.set(uri, readFileSync(`test/native/fixtures/${name}`));
	getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name }] });
	const [{ text }] = await files.pick((file) => openFile(file, OPTIONS));
	expect(text.split(/\r?\n/)).toEqual(['Date,Mood,Note', '2020-04-03,4,Café']);
});
