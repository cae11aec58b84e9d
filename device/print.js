import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { fileToShare } from '@/device/files';

export const PRINT_ACTION = { label: 'Share or save PDF', icon: 'share' };

/** Makes a PDF of some HTML on `paper`, and opens the share sheet. */
export async function printPage({ name, html, paper }) {
	// Android would otherwise scale the page's type by her phone's text size.
	const { uri } = await printToFileAsync({ html, ...paper, textZoom: 100 });
	const file = fileToShare(name);
	await new File(uri).move(file);
	await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
