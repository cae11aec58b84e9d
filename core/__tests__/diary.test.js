import assert from 'node:assert/strict';
import { test } from 'node:test';
import { entryRefusal, trackedOnSave } from '../diary/checkIns.js';
import { searchNotes } from '../diary/searchNotes.js';
import { symptomChoices, symptomNamed } from '../diary/symptoms.js';
import { GOALS, MEDICAL_CONTEXT } from '../diary/vocabulary.js';
import { answersFor } from '../library/answersFor.js';
import { parseRecord } from '../schemas/parseRecord.js';

test('spellings of one name give one symptom', () => {
	assert.equal(symptomNamed(' Restless   LEGS ').id, symptomNamed('restless legs').id);
	assert.notEqual(symptomNamed('Restless legs').id, symptomNamed('Restless arms').id);
	assert.equal(symptomNamed('İshal').id, symptomNamed('ishal').id);
	assert.equal(symptomNamed('AĞRI').id, symptomNamed('ağrı').id);
	assert.equal(symptomNamed('hot FLASHES').id, 'hot-flashes');
	assert.equal(symptomNamed('Hot flushes').id, 'hot-flashes');
	assert.equal(symptomNamed('tiredness', [{ id: 'hers', name: 'Tiredness' }]).id, 'hers');
});

test('a day can be entered from today to 30 days back', () => {
	const canEnter = (date) => entryRefusal(date, '2026-11-10') === null;
	assert.deepEqual(['2026-11-11', '2026-11-10', '2026-10-11', '2026-10-10'].map(canEnter), [
		false,
		true,
		true,
		false,
	]);
});

test('editing an old day does not answer for symptoms that she began tracking later', () => {
	const edited = { symptoms: [{ symptomId: 'b', severity: 2 }] };
	assert.deepEqual(trackedOnSave(edited, { tracked: ['a'] }, ['a', 'b', 'c']), ['a', 'b']);
	assert.deepEqual(trackedOnSave(edited, null, ['a', 'b', 'c']), ['a', 'b', 'c']);
});

test('a bad check-in is refused in words that name the field', () => {
	const reasonFor = (fields) =>
		parseRecord('checkIns', {
			id: '2026-11-10',
			date: '2026-11-10',
			updatedAt: '2026-11-10T08:00:00Z',
			...fields,
		}).reason;
	assert.equal(reasonFor({ sleepHours: 0 }), undefined);
	assert.match(reasonFor({ mood: 6 }), /^Mood must be/);
	assert.match(reasonFor({ sleepHours: 7.3 }), /^Sleep hours must be/);
	assert.match(reasonFor({ id: '2026-11-09' }), /id must be its date/);
	assert.match(reasonFor({ updatedAt: 'yesterday' }), /ISO 8601/);
});

test('a renamed symptom is not overwritten by a new one with its first name', () => {
	for (const name of ['Headaches', 'Restles legs']) {
		const renamed = { ...symptomNamed(name), name: 'Migraine' };
		assert.notEqual(symptomNamed(name, [renamed]).id, renamed.id);
		assert.ok(!symptomChoices([renamed]).some((choice) => choice.name === name));
	}
});

test('notes are found by all of their words, whatever the case or accents, newest first', () => {
	const checkIns = ['Café with Jo', null, 'Couldn’t sleep (again)', 'jo rang from the CAFE'].map((note) => ({
		note,
	}));
	const found = (query) => searchNotes(checkIns, query).map((checkIn) => checkIns.indexOf(checkIn));
	assert.deepEqual(['cafe  Jo', "couldn't", '(', '.*', ''].map(found), [[3, 0], [2], [2], [], [3, 2, 0]]);
});

test('every goal, medical context and age brings an answer from the library', () => {
	const profiles = [
		...Object.keys(GOALS).map((goal) => ({ goal })),
		...Object.keys(MEDICAL_CONTEXT).map((context) => ({ medicalContext: [context] })),
		...[1988, 1976, 1960].map((birthYear) => ({ birthYear })),
	];
	for (const user of profiles) assert.equal(answersFor(user, '2026-11-10').length, 1, JSON.stringify(user));
	assert.deepEqual(answersFor({ goal: 'later', medicalContext: ['later'] }, '2026-11-10'), []);
});
