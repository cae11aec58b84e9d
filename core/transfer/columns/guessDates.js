// Guesses for the columns that say when: the row's date, and where a period or a sleep starts and ends.
import { clockIn, dayCountIn } from '../sheets/cells.js';
import { isWrittenDate, looksLikeDate } from '../sheets/dates.js';
import { dateColumnOf } from '../sheets/table.js';
import { sure, unclear } from './describeColumn.js';

const START = /\b(?:start(?:s|ed|date|time)?|beg[ai]n|from|first day|onset)\b/;
const END = /\b(?:end(?:s|ed|date|time)?|finish(?:ed)?|stop(?:ped)?|until|last day)\b|^to$/;
const TO_BED = /^(?:bed ?time|(?:went|time) to (?:bed|sleep)|fell asleep|sleep time|lights out)$/;
const WAKING = /^(?:wake|woke|got)(?: ?up)?(?: time| at)?$/;
const PERIOD = /period|menstr|menses|bleed|cycle|flow/;
const SLEEP = /sleep|slept|\bbed/;
const LENGTH = /^(?:(?:period|bleed(?:ing)?|menses) )?(?:length|duration|days)(?: in)?(?: days)?$/;

const hasClocks = (column) => Boolean(column?.mostly((text) => clockIn(text) !== undefined));

function guessSleepEnds(columns) {
	const isTime = (column) => hasClocks(column) && !/cycle|nap/.test(column.words);
	const start = columns.find(
		(column) => (START.test(column.words) || TO_BED.test(column.words)) && isTime(column),
	);
	const end = columns.find(
		(column) => (END.test(column.words) || WAKING.test(column.words)) && isTime(column),
	);
	if (!start || !end || !columns.some(({ words }) => SLEEP.test(words)) || PERIOD.test(start.words))
		return [];
	return [
		[start, sure('sleepStart')],
		[end, sure('sleepEnd')],
	];
}

function guessPeriodEnds(columns) {
	const dated = columns.filter(({ mostly }) => mostly(looksLikeDate));
	const starts = dated.filter(
		({ words }) => !END.test(words) && !/next|predict|expect|last|previous/.test(words),
	);
	const start =
		starts.find(({ words }) => PERIOD.test(words)) ?? starts.find(({ words }) => START.test(words));
	if (!start) return [];

	// A cycle ends weeks after its period does.
	const end = dated.find(({ words }) => END.test(words) && !/cycle|fertil/.test(words));
	const length = columns.find(
		({ words, mostly }) => LENGTH.test(words) && mostly((text) => dayCountIn(text) <= 14),
	);
	const isBareList =
		end &&
		!hasClocks(start) &&
		columns.every(
			(column) =>
				[start, end, length].includes(column) || ['note', 'calendar'].includes(column.field) || !column.name,
		);
	const isPeriods = isBareList || columns.some(({ words }) => PERIOD.test(words));
	const guess = (as) =>
		isPeriods
			? sure(as)
			: unclear('The file does not say what starts or ends on these dates.', { as }, { as: 'date' });
	return [
		[start, guess('periodStart')],
		...(end ? [[end, guess('periodEnd')]] : []),
		...(length && isPeriods && !end ? [[length, sure('periodLength')]] : []),
	];
}

/** A Map from those columns to their guesses. */
export function guessDates(columns) {
	const sleepEnds = guessSleepEnds(columns);
	const guesses = new Map(sleepEnds);
	for (const pair of guessPeriodEnds(columns.filter((column) => !guesses.has(column)))) guesses.set(...pair);

	const others = columns.filter((column) => !guesses.has(column));
	const namedAmong = (some) => some[dateColumnOf(some.map(({ title }) => title))];
	const date =
		namedAmong(others.filter(({ mostly }) => mostly(looksLikeDate))) ??
		others.find(({ mostly }) => mostly(isWrittenDate)) ??
		(guesses.size === 0 ? namedAmong(others) : undefined);
	return date ? guesses.set(date, sure('date')) : guesses;
}
