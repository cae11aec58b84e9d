// The "PDF" holds the HTML that it was made from, so that a test can read what would be shared.
jest.mock('expo-print', () => ({
	printToFileAsync: jest.fn(async ({ html }) => {
		const { File, Paths } = require('expo-file-system');
		const file = new File(Paths.cache, 'printed.pdf');
		file.create();
		await file.write(html);
		return { uri: file.uri, numberOfPages: 1 };
	}),
}));
