import fc from 'fast-check';
import { dateOfDay } from '../../dates.js';
import { triggerNamed } from '../../diary/flags.js';
import { DEFAULT_SYMPTOMS, symptomNamed } from '../../diary/symptoms.js';
import { EPISODE_TYPES, FLAGS, FLOWS, MOOD_TAGS } from '../../diary/vocabulary.js';
import { parseRecord } from '../../schemas/parseRecord.js';
import { aDiary } from './support.js';

const AWKWARD = [...',;"\'=+-@\n\t é😴()?#_/01aZ'];
const AWKWARD_NAMES = [
	'Mood',
	'Date',
	'Note',
	'Fatigue',
	'Pain (0-10)',
	'Times awake',
	'A (symptom)',
	'2026-11-02',
	'Severity',
];

const TRIGGERS = ['Stress', 'Mood', '=Headaches (symptom)'].map(
	(name) => parseRecord('triggerDefs', { ...triggerNamed(name), updatedAt: '2026-11-01T10:00:00Z' }).record,
);

const keyOf = (words) => fc.constantFrom(...Object.keys(words));
const upTo = (max) => fc.integer({ min: 1, max });
const date = fc.integer({ min: 17_000, max: 20_700 }).map(dateOfDay);

const text = (maxLength) =>
	fc
		.oneof(fc.string({ unit: fc.constantFrom(...AWKWARD), maxLength }), fc.string({ maxLength }))
		.map((written) => written.trim())
		.filter(Boolean);

function recordsOf(entity, input) {
	const record = input.map(
		(fields) => parseRecord(entity, { ...fields, updatedAt: '2026-11-01T10:00:00Z' }).record,
	);
	return fc
		.uniqueArray(record, { selector: ({ id }) => id })
		.map((records) => records.sort((a, b) => (a.id < b.id ? -1 : 1)));
}

function checkInWith(ids) {
	const fields = {
		date,
		sleepQuality: fc.option(upTo(5)),
		sleepHours: fc.option(fc.nat(28).map((halves) => halves / 2)),
		sleepSource: fc.constantFrom('manual', 'health'),
		mood: fc.option(upTo(5)),
		moodTags: fc.uniqueArray(keyOf(MOOD_TAGS)),
		...Object.fromEntries(Object.keys(FLAGS).map((flag) => [flag, fc.option(fc.boolean())])),
		timesWoken: fc.nat(30),
		triggers: fc.dictionary(fc.constantFrom(...TRIGGERS.map(({ id }) => id)), fc.boolean()),
		note: fc.option(text(200)),
		tracked: fc.subarray(ids),
		severities: fc.array(fc.nat(3), { minLength: ids.length }),
		bleeding: fc.option(
			fc.record({ period: fc.constant(true), flow: keyOf(FLOWS), bleedExpected: fc.boolean() }),
		),
	};
	return fc.record(fields).map(({ severities, bleeding, ...checkIn }) => ({
		...checkIn,
		...bleeding,
		id: checkIn.date,
		symptoms: checkIn.tracked
			.map((symptomId, index) => ({ symptomId, severity: severities[index] }))
			.filter(({ severity }) => severity),
	}));
}

const symptom = fc
	.oneof(
		fc.constantFrom(...DEFAULT_SYMPTOMS.map(({ name }) => name)),
		fc.constantFrom(...AWKWARD_NAMES),
		text(20),
	)
	.map((name) => symptomNamed(name));

const episode = fc
	.record({ id: fc.uuid(), date, type: keyOf(EPISODE_TYPES), afterRating: fc.option(upTo(3)) })
	.map((fields) => ({ ...fields, at: `${fields.date}T03:10:00Z` }));

const treatment = fc
	.record({
		id: fc.uuid(),
		name: text(30),
		startDate: date,
		doseChanges: fc.array(fc.record({ date, dose: text(30) })),
	})
	.map((fields) => ({
		...fields,
		doseChanges: fields.doseChanges.filter((change) => change.date >= fields.startDate),
	}));

/** Any diary that she could keep, with text that is hard on a CSV file. */
export const anyDiary = recordsOf('symptomDefs', symptom).chain((symptomDefs) =>
	fc
		.record({
			checkIns: recordsOf('checkIns', checkInWith(symptomDefs.map(({ id }) => id))),
			episodes: recordsOf('episodes', episode),
			treatments: recordsOf('treatments', treatment),
			savedNotes: recordsOf('savedNotes', fc.record({ id: fc.uuid(), date, text: text(200) })),
		})
		.map((records) => aDiary({ symptomDefs, triggerDefs: TRIGGERS, ...records })),
);
