import { EPISODE_TYPES, FLAGS } from '../../diary/vocabulary.js';
import { spellings } from '../plainWords.js';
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
	note: 'Note',
};

export const countHeading = (episodeType) => `${EPISODE_TYPES[episodeType]} episodes`;

const OTHER_SPELLINGS = {
	sleep: 'sleep, slept',
	sleepQuality: 'quality of sleep, sleep rating, sleep score',
	sleepHours:
		'hours, hours slept, hours of sleep, hours sleep, hrs sleep, hrs slept, sleep h, sleep hrs, sleep duration, sleep time, time asleep',
	mood: 'mood rating, mood score, overall mood',
	moodTags: 'feelings',
	period: 'periods, bleeding, bleed, menstruation',
	lateEvening: 'late night, late to bed, stayed up late',
	alcohol: 'wine, beer, alcohol units',
	caffeine: 'coffee',
	exercise: 'exercised, workout, sport',
	flow: 'period flow',
	note: 'notes, comment, comments, remarks, diary, journal',
	symptomList: 'symptom, symptoms, other symptoms',
	severity: 'severity, intensity',
	calendar:
		'date, day, cycle day, weekday, day of week, day of the week, week, month, year, time, timestamp, id, no, row, index',
};

/** The field that a heading names. "sleep" is hours or quality, and "calendar" only numbers the row. */
export const fieldNamed = spellings([
	...Object.keys(FIELD_HEADINGS).map((field) => [field, field]),
	...Object.entries(FIELD_HEADINGS),
	...Object.entries(OTHER_SPELLINGS),
]);

const SYMPTOM_MARK = ' (symptom)';
const LONGEST_HEADING = 200;
const COUNT = /\b(?:count|episodes|number of|no\.? of|how many|times|per day)\b|#/i;
const SCALE = /[([]?(?:\b(\d) ?(?:-|–|to) ?|out of |\/)(\d{1,3})[)\]]?$/i;
const ASIDE = /[([][^()[\]]*[)\]]$/;
const ANSWER_HINT = /[([](?:y(?:es)?\/no?|none\b[^)\]]*|severity)[)\]]$|[ _]severity$|\?$/i;

/**
 * What a heading names: a `field`, a `symptom`, or a count. `scale` is the `[lowest, highest]` that it states.
 * An `isExact` symptom is never taken for another spelling of a default one.
 */
export function readHeading(fullHeading) {
	const heading = fullHeading.slice(0, LONGEST_HEADING);
	if (heading.toLowerCase().endsWith(SYMPTOM_MARK))
		return { symptom: heading.slice(0, -SYMPTOM_MARK.length), isExact: true };

	const [, lowest, highest] = SCALE.exec(heading) ?? [];
	const scale = highest && [lowest && Number(lowest), Number(highest)];
	const name = heading.replace(SCALE, '').trim().replace(ANSWER_HINT, '').replaceAll('_', ' ').trim();
	const field = fieldNamed(name) ?? fieldNamed(name.replace(ASIDE, ''));
	if (field) return { field, scale };
	return COUNT.test(name) ? { isCount: true } : { symptom: name, scale };
}

/** A symptom's heading. It is marked where it would read back as something else, as one called "Mood" would. */
export function symptomHeading(name) {
	const readsBack = readHeading(name).symptom === name && (usualSymptomName(name) ?? name) === name;
	return readsBack ? name : name + SYMPTOM_MARK;
}
