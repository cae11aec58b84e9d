import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { blankCheckIn } from '../../diary/checkIns.js';
import { ENTITIES, HER_ENTITIES, isEntityName } from '../entities.js';
import { mergeRecords } from '../mergeRecords.js';
import { patchOf } from '../patches.js';

const BLANK = { ...blankCheckIn('2026-11-10'), deleted: false };
const IDS = ['a', 'b.c', 'd~e', 'constructor', '*'];

const anyAnswers = fc.record(
	{
		mood: fc.integer({ min: 1, max: 5 }),
		alcohol: fc.boolean(),
		note: fc.constantFrom('One', 'Two', null),
		moodTags: fc.subarray(['calm', 'low']),
		triggers: fc.dictionary(fc.constantFrom(...IDS), fc.constant(true), {
			noNullPrototype: true,
			minKeys: 1,
		}),
		symptoms: fc.uniqueArray(
			fc.record(
				{ symptomId: fc.constantFrom(...IDS), severity: fc.integer({ min: 1, max: 3 }) },
				{ noNullPrototype: true },
			),
			{
				selector: ({ symptomId }) => symptomId,
			},
		),
	},
	{ requiredKeys: [] },
);

const mergeAll = (versions) =>
	versions.reduce((held, incoming) => mergeRecords('checkIns', held, incoming).record);

function edited(stored, answers, now) {
	const opened = stored ?? BLANK;
	const patch = patchOf('checkIns', { opened, values: { ...opened, ...answers }, stored }, { now });
	return patch ? mergeAll([stored, patch]) : stored;
}

const inAnyOrder = ({ changedAt, updatedAt, symptoms, moodTags, ...fields }) => ({
	...fields,
	symptoms: new Set(symptoms),
	moodTags: new Set(moodTags),
});

test('each edit leaves exactly what she entered', () => {
	const property = fc.property(fc.array(anyAnswers), (edits) => {
		let record;
		for (const answers of edits) {
			const expected = { ...BLANK, ...record, ...answers };
			record = edited(record, answers, 1000);
			assert.deepEqual(inAnyOrder(record), inAnyOrder(expected));
		}
	});
	fc.assert(property, { seed: 1 });
});

test('versions merge alike in any order, at tied times too, and a repeat adds nothing', () => {
	const anyEdit = fc.tuple(anyAnswers, fc.integer({ min: 2000, max: 2002 }), fc.boolean());
	const property = fc.property(
		anyAnswers,
		fc.array(anyEdit, { minLength: 2, maxLength: 4 }),
		(first, edits) => {
			const base = edited(undefined, first, 1000);
			const versions = edits.map(([answers, now, hasSeenBase]) =>
				edited(hasSeenBase ? base : undefined, answers, now),
			);
			const merged = mergeAll(versions);
			assert.deepEqual(inAnyOrder(mergeAll(versions.toReversed())), inAnyOrder(merged));
			for (const version of versions) assert.equal(mergeAll([merged, version]), merged);
		},
	);
	fc.assert(property, { seed: 1, numRuns: 300 });
});

test('forgetting old notes leaves an import’s marks, and entries whose ids look like a note’s key', () => {
	const triggers = Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`own~n${index}`, true]));
	let record = edited(undefined, { triggers }, 1000);
	record.changedAt['import~n1234567'] = record.updatedAt;
	for (let draft = 0; draft < 60; draft += 1) record = edited(record, { note: `Draft ${draft}` }, 2000);
	const keys = Object.keys(record.changedAt);
	assert.deepEqual(record.triggers, triggers);
	assert.ok(keys.includes('import~n1234567'));
	assert.equal(keys.filter((key) => key.startsWith('note~')).length, 51);
});

test('two dose changes on one date both outlive an edit', () => {
	const doseChanges = ['25', '50'].map((dose) => ({ date: '2026-02-01', dose }));
	const stored = {
		id: 'a',
		name: 'Patch',
		startDate: '2026-01-01',
		doseChanges,
		updatedAt: '2026-03-01T00:00:00.000Z',
	};
	const patch = patchOf(
		'treatments',
		{ opened: stored, values: { ...stored, name: 'Gel' }, stored },
		{ now: 0 },
	);
	assert.deepEqual(mergeRecords('treatments', stored, patch).record.doseChanges, doseChanges);
});

test('a version that does not know an entity would file it where this one does', () => {
	assert.ok(Object.keys(ENTITIES).every(isEntityName));
	for (const entity of HER_ENTITIES)
		assert.equal(ENTITIES[entity].dated, 'date' in ENTITIES[entity].schema().shape, entity);
});
