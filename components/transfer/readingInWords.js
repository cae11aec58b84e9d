import { EPISODE_TYPES, MOOD_TAGS, MOODS, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { asTyped } from '@evenkeel/core/english';
import { cutTo } from '@evenkeel/core/transfer/plainWords';
import { READINGS } from '@/constants/transfer';

export const RATING_WORDS = { mood: MOODS, sleepQuality: SLEEP_QUALITIES };

/** How a column or a tag is read, such as "A symptom: Cramps, 0 to 10". */
export function readingInWords({ title, reading, isUnclear }) {
	const { as, name, scale, unit, type, tag, rating } = reading;
	if (as === 'nothing') return isUnclear ? 'Left out until you say what it is' : 'Left out';
	const details = [
		name?.toLowerCase() !== title.toLowerCase() && asTyped(name),
		scale?.join(' to '),
		unit && `in ${unit}`,
		EPISODE_TYPES[type],
		MOOD_TAGS[tag],
		RATING_WORDS[as]?.[rating],
	].filter(Boolean);
	return details.length > 0 ? `${READINGS[as].label}: ${details.join(', ')}` : READINGS[as].label;
}

const LONGEST_VALUE = 34;

/** As many of a column's values as fit on about one line. */
export function valuesInWords([first = '', ...others]) {
	const line = others.reduce(
		(text, value) => (text.length + value.length < LONGEST_VALUE - 2 ? `${text} · ${value}` : text),
		first,
	);
	const short = line.length > LONGEST_VALUE ? `${cutTo(line, LONGEST_VALUE)}…` : line;
	return asTyped(short.replace(/\s+/g, ' '));
}
