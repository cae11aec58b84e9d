export const files = {
	async shareText({ name, text, mimeType }) {
		const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
		Object.assign(document.createElement('a'), { href, download: name }).click();
		// Safari reads the blob after the click returns.
		setTimeout(() => URL.revokeObjectURL(href), 60_000);
	},

	// A download belongs to her browser, so the app has nothing of its own to remove.
	async clear() {},
};
