import { getDocumentAsync } from 'expo-document-picker';
import { screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { widgetTaps } from '@/device/widgetTaps';
import { fileTexts } from '@/test/native/support/fakeFileSystem';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';
import { aCheckIn, anEpisode } from '@/test/support/records';

test('a backup goes to the share sheet, with a widget tap made a moment before', async () => {
	await signInWith({ checkIns: [aCheckIn('2020-03-01')] });
	launchApp('/more/export');
	await screen.findByText('Full backup');
	await widgetTaps.add(USER_ID, anEpisode('2020-03-01T03:10:00Z', { source: 'widget' }));
	await press(/^Full backup/);
	await waitFor(() => expect(shareAsync).toHaveBeenCalled());
	expect(JSON.parse(fileTexts.get(shareAsync.mock.calls[0][0]))).toMatchObject({
		checkIns: [{ date: '2020-03-01' }],
		episodes: [{ source: 'widget' }],
	});
});

test('a picked file is read after a question about its dates, and its copy is removed', async () => {
	const uri = 'file:///cache/DocumentPicker/copy.csv';
	fileTexts.set(uri, 'Date,Mood,Cramps\n03/04/2020,4,x\n04/04/2020,lovely,');
	getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'diary.csv' }] });
	const diary = await signInWith();
	launchApp('/more/import');
	await press('Choose a file');
	await press(/The day comes first/, 'radio');
	await press('Continue');
	await screen.findByText('Mood must be 1 to 5.');
	await press('Add to my diary');
	await screen.findByText('Your history is in');
	expect(await diary.read('checkIns')).toMatchObject([{ date: '2020-04-03', mood: 4, alcohol: null }]);
	expect(fileTexts.has(uri)).toBe(false);
});
