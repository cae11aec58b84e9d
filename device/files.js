import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Everything that the app writes for sharing sits in one folder, so that signing out can remove it.
const sharedFolder = () => new Directory(Paths.cache, 'shared');

// Where expo-document-picker copies the file that she chooses.
const pickedFolder = () => new Directory(Paths.cache, 'DocumentPicker');

function removeFolder(folder) {
	if (folder.exists) folder.delete();
}

function readBytes(file, offset, length) {
	// The default is to write as well, which fails on a file that arrived read-only.
	const handle = file.open(FileMode.ReadOnly);
	try {
		handle.offset = offset;
		return handle.readBytes(length);
	} finally {
		handle.close();
	}
}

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

	/** Lets her choose a file, and resolves to `read({ name, size, text(), bytes(offset, length) })`, or to null if she cancels. */
	async pick(read) {
		const { canceled, assets } = await getDocumentAsync();
		if (canceled) return null;
		const copy = new File(assets[0].uri);
		const bytes = async (offset, length) => readBytes(copy, offset, length);
		try {
			return await read({ name: assets[0].name, size: copy.size, text: () => copy.text(), bytes });
		} finally {
			removeFolder(pickedFolder());
		}
	},

	async clear() {
		removeFolder(sharedFolder());
		removeFolder(pickedFolder());
	},
};
