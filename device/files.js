import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Everything that the app writes for sharing sits in one folder, so that signing out can remove it.
const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** A place for a file that she is about to share, with any earlier file of that name removed. */
export function fileToShare(name) {
	const folder = sharedFolder();
	folder.create({ idempotent: true });
	const file = new File(folder, name);
	if (file.exists) file.delete();
	return file;
}

export const files = {
	async shareText({ name, text, mimeType }) {
		const file = fileToShare(name);
		file.create();
		await file.write(text);
		await shareAsync(file.uri, { mimeType });
	},

	async clear() {
		const folder = sharedFolder();
		if (folder.exists) folder.delete();
	},
};
