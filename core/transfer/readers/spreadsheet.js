import { FLAGS } from '../../diary/vocabulary.js';
import { LIMITS } from '../../limits.js';
import { capitalised } from '../../words.js';
import { spellings } from '../plainWords.js';
import {
	flagIn,
	flowIn,
	hoursIn,
	isBlank,
	moodTagIn,
	numberIn,
	ratingIn,
	severityIn,
	tickIn,
} from '../sheets/cells.js';
import { FIELD_HEADINGS, readHeading } from '../sheets/headings.js';
import { placeOf } from '../sheets/table.js';
import { eachInSteps, stretch } from '../steps.js';
import { usualSymptomName } from '../symptomNames.js';

// One odd number is a slip. This share of them means that the whole column is on another scale.
const SHARE_OF_SLIPS = 0.02;

const ANOTHER_SCALE = 'The column uses another scale.';
const SYMPTOM_RULE = 'A symptom must be 0 to 3, or none to severe.';
const SEVERITY_RANGE = [0, 3];

// A kind's `read(text)` returns what to do to the draft, or undefined when the cell is not what it `expects`.
const setting = (field, valueIn) => (text) => {
	const value = valueIn(text);
	return value === undefined ? undefined : (draft, date) => draft.set(date, field, value);
};

const flagKind = (field) => ({ expects: 'yes or no', read: setting(field, flagIn) });
const ratingKind = (field) => ({ expects: '1 to 5', range: [1, 5], read: setting(field, ratingIn) });
const readFlow = setting('flow', flowIn);

const isName = (text) =>
	/\p{L}/u.test(text) && !isBlank(text) && (severityIn(text) ?? tickIn(text)) === undefined;

const namesIn = (text) =>
	text
		.split(/[,;|\n]/)
		.map((name) => capitalised(name.trim()))
		.filter(isName);

const FIELD_KINDS = {
	...Object.fromEntries([...Object.keys(FLAGS), 'bleedExpected'].map((flag) => [flag, flagKind(flag)])),
	sleepQuality: ratingKind('sleepQuality'),
	mood: ratingKind('mood'),
	sleepHours: { expects: `0 to ${LIMITS.sleepHours} hours`, read: setting('sleepHours', hoursIn) },
	sleepSource: {
		expects: 'manual or health',
		read: setting('sleepSource', spellings(['manual', 'health'].map((source) => [source, source]))),
	},
	period: { expects: 'yes, no or a flow', read: (text) => readFlow(text) ?? setting('period', flagIn)(text) },
	flow: {
		expects: 'spotting, light, medium or heavy',
		read: (text) => readFlow(text) ?? setting('period', tickIn)(text),
	},
	moodTags: {
		expects: 'anxious, irritable, low or calm',
		read(text) {
			const tags = text.split(/[,;|]/).map(moodTagIn);
			return tags.every(Boolean)
				? (draft, date) => tags.forEach((tag) => draft.tagMood(date, tag))
				: undefined;
		},
	},
	symptomList: {
		expects: 'names, with commas between them',
		read(text) {
			const names = namesIn(text);
			if (names.length === 0 && severityIn(text) !== 0) return undefined;
			return (draft, date) => names.forEach((name) => draft.tickSymptom(date, name));
		},
	},
	note: { isText: true, read: (text) => (draft, date) => draft.addNote(date, text) },
};

const symptomKind = (name, options) => ({
	range: SEVERITY_RANGE,
	read(text) {
		const severity = severityIn(text);
		if (severity !== undefined) return (draft, date) => draft.rateSymptom(date, name, severity, options);
		return tickIn(text) ? (draft, date) => draft.tickSymptom(date, name, options) : undefined;
	},
});

/** A column called just "Sleep" holds hours if it has values that no 1 to 5 rating could. */
const sleepFieldOf = (texts) =>
	texts.some((text) => hoursIn(text) && !ratingIn(text)) ? 'sleepHours' : 'sleepQuality';

function isOnAnotherScale([lowest, highest], counts, scale) {
	if (scale) return scale[1] !== highest || scale[0] < lowest;
	let [filled, beyond] = [0, 0];
	for (const [text, count] of counts) {
		filled += count;
		if (numberIn(text) > highest) beyond += count;
	}
	return beyond > Math.max(1, filled * SHARE_OF_SLIPS);
}

/** How to read a column, given how often each text is in it: `{ rule, actions }`, or `{ reason }`. */
function planColumn(heading, counts) {
	const { symptom, isExact, isCount, scale } = heading;
	const texts = [...counts.keys()];
	const field = heading.field === 'sleep' ? (scale ? 'sleepQuality' : sleepFieldOf(texts)) : heading.field;
	if (isCount) return { reason: 'A count says neither when something came nor how strong it was.' };
	if (field === 'severity') return { reason: 'No column says which symptom this is about.' };
	if (!field && !symptom) return { reason: 'The column has no heading.' };

	const kind = field ? FIELD_KINDS[field] : symptomKind(symptom, { isExact });
	const filled = kind.isText ? texts : texts.filter((text) => !isBlank(text));
	const actions = new Map(filled.map((text) => [text, kind.read(text)]));
	const rule = field ? `${FIELD_HEADINGS[field] ?? 'Symptoms'} must be ${kind.expects}.` : SYMPTOM_RULE;
	if (kind.range && isOnAnotherScale(kind.range, counts, scale))
		return { reason: `${ANOTHER_SCALE} ${rule}` };
	if (!field && filled.length > 1 && ![...actions.values()].some(Boolean)) return { reason: rule };
	return { rule, actions };
}

/** Two columns such as "Tired" and "Fatigue" are two things to her, so they are not merged. */
function keepingTwinsApart(headings) {
	const usualNames = headings.map(({ symptom }) => symptom && usualSymptomName(symptom));
	const hasTwin = (name) => name && usualNames.indexOf(name) !== usualNames.lastIndexOf(name);
	return headings.map((heading, index) =>
		hasTwin(usualNames[index]) ? { ...heading, isExact: true } : heading,
	);
}

function countTexts(rows, index) {
	const counts = new Map();
	for (const { cells } of rows)
		if (cells[index]) counts.set(cells[index], (counts.get(cells[index]) ?? 0) + 1);
	return counts;
}

function* readColumn(rows, { index, title, heading, counts }, draft) {
	if (counts.size === 0) return;

	const { reason, rule, actions } = planColumn(heading, counts);
	if (reason) {
		draft.skip(title ? `Column “${title}”` : `Column ${index + 1}`, reason);
		return;
	}
	yield* eachInSteps(rows, (row) => {
		const text = row.cells[index];
		if (actions.get(text)) actions.get(text)(draft, row.date);
		else if (actions.has(text)) draft.skip(`${placeOf(row, text)} under ${title}`, rule);
	});
}

/** The job of reading a Symptom column beside a Severity column, as in a log with a row for each symptom. */
function* readSymptomLog(rows, nameColumn, { index, title, heading, counts }, draft) {
	if (isOnAnotherScale(SEVERITY_RANGE, counts, heading.scale)) {
		draft.skip(`Column “${title}”`, `${ANOTHER_SCALE} ${SYMPTOM_RULE}`);
		return;
	}
	yield* eachInSteps(rows, (row) => {
		const text = row.cells[index] ?? '';
		for (const name of namesIn(row.cells[nameColumn] ?? '')) {
			if (isBlank(text)) draft.tickSymptom(row.date, name);
			else if (severityIn(text) === undefined) draft.skip(placeOf(row, text), SYMPTOM_RULE);
			else draft.rateSymptom(row.date, name, severityIn(text));
		}
	});
}

/** Her own spreadsheet, or the one that Evenkeel exports: a row a day, and a column for each thing tracked. */
export const spreadsheet = {
	source: 'spreadsheet',
	matches: () => true,
	*read(rows, draft, { headings: titles, dateColumn }) {
		const headings = keepingTwinsApart(titles.map(readHeading));
		const pair = ['symptomList', 'severity'].map((name) => headings.findIndex(({ field }) => field === name));
		const logColumns = pair.includes(-1) ? [] : pair;
		for (const [index, heading] of headings.entries()) {
			if (index === dateColumn || index === logColumns[0] || heading.field === 'calendar') continue;
			const column = { index, title: titles[index], heading, counts: countTexts(rows, index) };
			const job =
				index === logColumns[1]
					? readSymptomLog(rows, logColumns[0], column, draft)
					: readColumn(rows, column, draft);
			yield* stretch(index / headings.length, (index + 1) / headings.length, job);
		}
	},
};
