import { foldName } from './symptoms.js';

const plain = (text) =>
	foldName(text)
		.normalize('NFD')
		.replace(/[\u0300-\u036f]/g, '')
		.replaceAll('’', "'");

/** The check-ins whose notes hold every word of a query, newest first. Case and accents make no difference. */
export function searchNotes(checkIns, query) {
	const words = plain(query).split(' ');
	return checkIns
		.filter(({ note }) => {
			const text = note && plain(note);
			return text && words.every((word) => text.includes(word));
		})
		.reverse();
}
