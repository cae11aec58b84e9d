import { EPISODE_TYPES, FLAGS } from '../../diary/vocabulary.js';
import { spellings, wordsOfCode } from '../plainWords.js';
import { usualSymptomName } from '../symptomNames.js';

/** The heading of each check-in field, as the export writes it. */
export const FIELD_HEADINGS = {
	sleepQuality: 'Sleep quality',
	sleepHours: 'Sleep hours',
	sleepSource: 'Sleep source',
	mood: 'Mood',
	moodTags: 'Mood tags',
	...FLAGS,
	flow: 'Flow',
	bleedExpected: 'Bleed expected',
	timesWoken: 'Times woken',
	note: 'Note',
};

export const countHeading = (episodeType) => `${EPISODE_TYPES[episodeType]} episodes`;

const OTHER_SPELLINGS = {
	sleepQuality: 'quality of sleep, sleep rating, sleep score',
	sleepHours:
		'hours, hours slept, hours of sleep, hours sleep, hrs sleep, hrs slept, sleep h, sleep hrs, sleep duration, sleep time, time asleep',
	timesWoken: 'times awake, times woke, times woke up, times woken up, wake ups, wakings, night wakings',
	mood: 'mood level, mood rating, mood score, overall mood',
	moodTags: 'feelings, emotions, tags, activities, trigger, triggers',
	period: 'periods, bleeding, bleed, menstruation, menstruating, menses',
	spotting: 'spotting',
	lateEvening: 'late night, late to bed, stayed up late',
	alcohol: 'wine, beer, alcohol units',
	caffeine: 'coffee',
	exercise: 'exercised, workout, sport',
	flow: 'period flow, menstrual flow, flow level, flow intensity',
	note: 'notes, comment, comments, remarks, diary, journal',
	symptomList: 'symptom, symptoms, other symptoms',
	severity: 'severity, intensity',
	calendar:
		'date, day, cycle day, weekday, day of week, day of the week, week, month, year, time, timestamp, id, no, row, index',
};

/** The field that a heading names. "calendar" only numbers the row. */
export const fieldNamed = spellings([
	...Object.keys(FIELD_HEADINGS).map((field) => [field, field]),
	...Object.entries(FIELD_HEADINGS),
	...Object.entries(OTHER_SPELLINGS),
]);

const SYMPTOM_MARK = ' (symptom)';
const TRIGGER_MARK = ' (trigger)';
const LONGEST_HEADING = 200;
const COUNT = /\b(?:count|episodes|number of|no\.? of|how many|times|per day|number$)\b|#/i;
const SCALE = /[([]?(?:\b(\d) ?(?:-|–|to) ?|out of |\/)(\d{1,3})[)\]]?$/i;
// As in "(1 = none, 5 = awful)".
const SCALE_FROM_NONE = /[([](\d+) ?[=:-]? ?(?:none|not at all)\b[^)\]]*?(\d+)[^\d)\]]*[)\]]$/i;
const ASIDE = /[([][^()[\]]*[)\]]$/;
const ANSWER_HINT = /[([](?:y(?:es)?\/no?|none\b[^)\]]*|severity)[)\]]$|[ _]severity$|\?$/i;

// As in "is_period" or "had a headache today".
const QUESTION_WORDS = /^(?:is|has|had|have|on|any)(?: an?)? | today$/g;

const SLEEP_WORDS = /minutes|seconds|hours|asleep|sleep|total|time|duration|quality|score/g;

/** "SLEEPTIMESECONDS" has lost the capitals that marked its words. */
const spacedOut = (words) =>
	words && !words.replace(SLEEP_WORDS, '') ? words.match(SLEEP_WORDS).join(' ') : words;

/**
 * What a heading says: its `name` without any hints, the same as plain `words`, the `field` that it names, whether it
 * `isCount`, and the `scale` that it states, as `[lowest, highest]` unless it `startsAtNone`. Evenkeel's own sheet has
 * some `markedAs` a symptom or a trigger.
 */
export function readHeading(fullHeading) {
	const heading = fullHeading.slice(0, LONGEST_HEADING);
	for (const [markedAs, mark] of Object.entries({ symptom: SYMPTOM_MARK, trigger: TRIGGER_MARK }))
		if (heading.toLowerCase().endsWith(mark))
			return { name: heading.slice(0, -mark.length), words: '', markedAs };

	const startsAtNone = SCALE_FROM_NONE.test(heading);
	const statedScale = startsAtNone ? SCALE_FROM_NONE : SCALE;
	const [, lowest, highest] = statedScale.exec(heading) ?? [];
	const scale = highest && [lowest && Number(lowest), Number(highest)];
	const name = heading.replace(statedScale, '').trim().replace(ANSWER_HINT, '').replaceAll('_', ' ').trim();
	const words = spacedOut(wordsOfCode(name)).replace(QUESTION_WORDS, '');
	const field = fieldNamed(words) ?? fieldNamed(name.replace(ASIDE, ''));
	return {
		name,
		words,
		field,
		scale,
		startsAtNone,
		isCount: !field && (COUNT.test(name) || COUNT.test(words)),
	};
}

/** A symptom's heading. It is marked where it would read back as something else, as one called "Mood" would. */
export function symptomHeading(name) {
	const read = readHeading(name);
	const readsBack =
		read.name === name && !read.field && !read.isCount && (usualSymptomName(name) ?? name) === name;
	return readsBack ? name : name + SYMPTOM_MARK;
}

export const triggerHeading = (name) => name + TRIGGER_MARK;
