import { getDocumentAsync } from 'expo-document-picker';

export const files = {
	async shareText({ name, text, mimeType }) {
		const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
		Object.assign(document.createElement('a'), { href, download: name }).click();
		// Safari reads the blob after the click returns.
		setTimeout(() => URL.revokeObjectURL(href), 60_000);
	},

	async pick(read) {
		const { canceled, assets } = await getDocumentAsync({ base64: false });
		if (canceled || assets.length === 0) return null;
		const { file } = assets[0];
		const bytes = async (offset, length) =>
			new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
		return read({ name: file.name, size: file.size, text: () => file.text(), bytes });
	},

	// A download belongs to her browser, so the app has nothing of its own to remove.
	async clear() {},
};
