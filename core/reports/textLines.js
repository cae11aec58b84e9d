import { sumOf } from '../numbers.js';

// Android prints with scripts off, so the page cannot measure itself. These widths, in ems, are the most that
// a character takes in Arial, Helvetica or Roboto, as [regular, bold].
const WIDTHS = [
	[/[\u200e\u2060\u2068\u2069]/, [0, 0]],
	[/[ijl.,'’ \u00a0]/, [0.28, 0.3]],
	[/[frtI:;!()-]/, [0.35, 0.39]],
	[/[aceksvxyz\d“”_]/, [0.57, 0.58]],
	[/[mw]/, [0.88, 0.89]],
	[/[a-z?]/, [0.58, 0.62]],
	[/[MW@%]/, [1.02, 1.02]],
	[/[!-~]/, [0.79, 0.79]],
	[/[\u00a0-\u052f\u3000-\ud7af]/, [1.05, 1.1]],
	[/[^]/, [1.4, 1.4]],
];

// A full page is measured again after each cut.
const measured = new Map();

function emsOf(character, isBold) {
	if (!measured.has(character)) measured.set(character, WIDTHS.find(([set]) => set.test(character))[1]);
	return measured.get(character)[Number(isBold)];
}

const wordsOf = (text, isBold) =>
	text ? text.split(' ').map((word) => [...word].map((character) => emsOf(character, isBold))) : [];

/** The most lines that a bold `lead` and its `text` wrap onto, in a column `ems` wide. */
export function countLines({ lead, text }, ems) {
	let lines = 0;
	let used = Infinity;
	function makeRoom(width) {
		if (used + width <= ems) return;
		lines += 1;
		used = 0;
	}

	for (const widths of [...wordsOf(lead, true), ...wordsOf(text, false)]) {
		makeRoom(sumOf(widths));
		// A word longer than the column breaks anywhere.
		for (const width of widths) {
			makeRoom(width);
			used += width;
		}
		used += emsOf(' ', false);
	}
	return lines;
}
