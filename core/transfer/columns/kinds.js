// What a column can hold. A `reading` is `{ as }`, naming one of these, with the `scale`, `unit`, `name` or `type`
// that it needs. `valueIn` gives undefined for a cell that breaks the `rule`, and `inWords` is for showing her.
import { DEFAULT_SYMPTOMS } from '../../diary/symptoms.js';
import { EPISODE_TYPES, FLOWS, MOODS, SEVERITIES, SLEEP_QUALITIES } from '../../diary/vocabulary.js';
import { LIMITS } from '../../limits.js';
import { counted } from '../../words.js';
import { spellings } from '../plainWords.js';
import { listedIn, recordTag } from '../readers/tags.js';
import {
	clockIn,
	dayNumberIn,
	flagIn,
	flowIn,
	lengthIn,
	numberIn,
	periodMarkIn,
	scaledRatingIn,
	scaledSeverityIn,
	severityIn,
	tickIn,
} from '../sheets/cells.js';

const MOST_EPISODES = 60;

const TICKED = 'ticked';

export const USUAL_DETAILS = {
	sleepQuality: { scale: [1, 5] },
	mood: { scale: [1, 5] },
	symptom: { scale: [0, 3] },
	severity: { scale: [0, 3] },
	sleepLength: { unit: 'hours' },
	count: { type: 'hot_flash' },
};

const span = (scale) => `${Math.min(...scale)} to ${Math.max(...scale)}`;

const wholeNumberUpTo = (most) => (text) => {
	const number = tickIn(text) === false ? 0 : numberIn(text);
	return Number.isInteger(number) && number <= most ? number : undefined;
};

const yesOrNo = (label) => ({
	valueIn: flagIn,
	rule: ({ name }) => `${label ?? name} must be yes or no.`,
	inWords: (answer) => (answer ? 'Yes' : 'No'),
});

const setting = (field) => (draft, date, value) => draft.set(date, field, value);

const rating = (field, label, words) => ({
	valueIn: (text, { scale }) => scaledRatingIn(text, scale),
	rule: ({ scale }) => `${label} must be ${span(scale)}.`,
	inWords: (value) => words[value],
	record: setting(field),
});

const strength = {
	valueIn: (text, { scale }) => scaledSeverityIn(text, scale) ?? (tickIn(text) ? TICKED : undefined),
	rule: ({ scale }) => `A symptom must be ${span(scale)}, or none to severe.`,
	inWords: (value) => SEVERITIES[value === TICKED ? 1 : value] ?? 'None',
};

export const KINDS = {
	sleepQuality: rating('sleepQuality', 'Sleep quality', SLEEP_QUALITIES),
	mood: rating('mood', 'Mood', MOODS),
	sleepLength: {
		// A watch writes 0 for a night on which it was not worn.
		valueIn: (text, { unit }) => (unit !== 'hours' && numberIn(text) === 0 ? null : lengthIn(text, unit)),
		rule: () => `Sleep hours must be 0 to ${LIMITS.sleepHours} hours.`,
		inWords: (hours) => counted(hours, 'hour'),
		record: (draft, date, hours) => draft.addSleep(date, hours),
	},
	sleepSource: {
		valueIn: spellings(['manual', 'health'].map((source) => [source, source])),
		rule: () => 'Sleep source must be manual or health.',
		record: setting('sleepSource'),
	},
	timesWoken: {
		valueIn: wholeNumberUpTo(LIMITS.timesWoken),
		rule: () => `Times woken must be 0 to ${LIMITS.timesWoken}.`,
		inWords: (times) => counted(times, 'time'),
		record: setting('timesWoken'),
	},
	symptom: {
		...strength,
		record(draft, date, value, { name, isExact }) {
			if (value === TICKED) draft.tickSymptom(date, name, { isExact });
			else draft.rateSymptom(date, name, value, { isExact });
		},
	},
	count: {
		// In a log with a row for each episode, each time of day stands for one.
		valueIn: (text) => (clockIn(text) === undefined ? wholeNumberUpTo(MOST_EPISODES)(text) : 1),
		rule: () => `A count must be a whole number up to ${MOST_EPISODES}.`,
		inWords: (count) => (count ? counted(count, 'episode') : 'None'),
		record(draft, date, count, { type }) {
			draft.remark(`${EPISODE_TYPES[type]} counts come in as episodes, with no time of day.`);
			if (count > 0) draft.countEpisodes(date, type, count);
			else draft.rateSymptom(date, DEFAULT_SYMPTOMS.find(({ episodeType }) => episodeType === type).name, 0);
		},
	},
	trigger: { ...yesOrNo(), record: (draft, date, answer, { name }) => draft.setFlag(date, name, answer) },
	dose: {
		...yesOrNo(),
		valueIn: (text) => (/^(?:taken|missed|skipped|forgot)$/i.test(text) ? /^t/i.test(text) : flagIn(text)),
		inWords: (isTaken) => (isTaken ? 'Taken' : 'Skipped'),
		record: (draft, date, isTaken, { name }) => draft.tickDose(date, name, isTaken),
	},
	bleeding: {
		valueIn: (text) => flowIn(text) ?? (periodMarkIn(text) || dayNumberIn(text) ? true : flagIn(text)),
		rule: () => 'Bleeding must be yes, no, spotting, light, medium or heavy.',
		inWords: (value) => FLOWS[value] ?? (value ? 'Bleeding' : 'No bleeding'),
		record: (draft, date, value) => draft.set(date, typeof value === 'string' ? 'flow' : 'period', value),
	},
	spotting: { ...yesOrNo('Spotting'), record: (draft, date, answer) => answer && draft.addSpotting(date) },
	bleedExpected: { ...yesOrNo('Bleed expected'), record: setting('bleedExpected') },
	list: {
		valueIn: (text) => (listedIn(text).length > 0 || severityIn(text) === 0 ? listedIn(text) : undefined),
		rule: () => 'A list must be names, with commas between them.',
		/** `rated` is the value of a severity column beside it, as in a log with a row for each symptom. */
		record(draft, date, items, { rated }) {
			for (const { label, severity } of items)
				recordTag(draft, date, label, {
					severity: typeof rated === 'number' && severity !== 0 ? rated : severity,
					isSymptom: rated !== undefined,
				});
		},
	},
	severity: strength,
	note: { isText: true, valueIn: (text) => text, record: (draft, date, text) => draft.addNote(date, text) },
};

/** What a cell becomes under a reading, in her words, or undefined where there is nothing to convert. */
export function meaningOf(text, reading) {
	const kind = KINDS[reading.as];
	if (!kind?.inWords) return undefined;
	const value = kind.valueIn(text, reading) ?? null;
	return value === null ? 'Left out' : kind.inWords(value);
}
