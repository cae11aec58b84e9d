import { capitalised } from '../words.js';
import { phraseFor } from './phrases.js';

export const STRENGTHS = { early: 'An early sign', steady: 'A steady pattern' };

// Sleep belongs to the date she woke, so a rough night comes before everything else on its date.
function sameDay(a, b) {
	if (a.id === 'roughNight' && !b.isFelt) return `${phraseFor(b)} often came after rough nights`;
	if (b.id === 'roughNight' && !a.isFelt) return `${phraseFor(a)} often came after rough nights`;
	const [first, second] = a.name !== undefined && b.name === undefined ? [b, a] : [a, b];
	return `${phraseFor(first)} and ${phraseFor(second)} often went together`;
}

function nextDay(a, b) {
	if (a.id === 'roughNight') return `${phraseFor(b)} often came on the second day after a rough night`;
	const [trigger, outcome] = [phraseFor(a), phraseFor(b)];
	const saysWhen = b.id === 'roughNight' || trigger.endsWith(' days') || outcome.endsWith(' days');
	return `${outcome} often came ${saysWhen ? 'after' : 'the day after'} ${trigger}`;
}

/** A pair in words. The past tense fits singular and plural names alike, and claims no cause. */
export const sentenceFor = (kind, a, b) => capitalised(kind === 'follows' ? nextDay(a, b) : sameDay(a, b));

/** "Seen 5 of 7 times, and 2 of 19 otherwise" */
export function countsInWords({ support, total, comparison }) {
	const seen = `Seen ${support} of ${total} times`;
	return comparison ? `${seen}, and ${comparison.support} of ${comparison.total} otherwise` : seen;
}
