import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkInToSave, isLiveDraft, resumeDraft } from '../diary/checkInForm.js';
import { blankCheckIn } from '../diary/checkIns.js';
import { flagsOf } from '../diary/flags.js';
import { parseRecord } from '../schemas/parseRecord.js';
import { NEVER } from '../sync/answers.js';
import { mergeRecords } from '../sync/mergeRecords.js';
import { patchOf } from '../sync/patches.js';

const DAY = '2026-11-10';
const BLANK = blankCheckIn(DAY);
const FLAGS = flagsOf({
	triggerDefs: ['stress', 'sugar', 'retired'].map((id) => ({ id, name: id, active: id !== 'retired' })),
	user: { hiddenFlags: ['caffeine'] },
}).map((flag) => ({ ...flag, isOffered: flag.active }));

const rated = (symptomId, severity = 2) => ({ symptomId, severity });
const merged = (held, incoming) => mergeRecords('checkIns', held, incoming).record;

function patchAt(hour, { opened, values }, stored) {
	const { record, reason } = parseRecord('checkIns', { ...values, updatedAt: NEVER, changedAt: undefined });
	assert.equal(reason, undefined);
	return patchOf('checkIns', { opened, values: record, stored }, { now: Date.parse(DAY) + hour * 3_600_000 });
}

/** What a phone holds after she opens a day, changes some fields and saves. */
function savedAt(hour, stored, changes) {
	const opened = stored ?? BLANK;
	const form = checkInToSave({
		opened,
		values: { ...opened, ...changes },
		offeredIds: ['fog', 'aches'],
		flags: FLAGS,
	});
	return merged(stored, patchAt(hour, form, stored));
}

test('a new check-in answers for what it showed, and for nothing else', () => {
	const saved = savedAt(8, null, {
		symptoms: [rated('fog'), rated('unticked-in-the-list')],
		caffeine: true,
		triggers: { stress: true, retired: true },
	});
	assert.deepEqual(saved, {
		...saved,
		symptoms: [rated('fog')],
		tracked: ['fog', 'aches'],
		alcohol: false,
		caffeine: null,
		triggers: { stress: true, sugar: false },
	});
});

test('what she left, or ticked and took back, never beats another phone’s yes', () => {
	const answers = { period: true, flow: 'heavy', alcohol: true, symptoms: [rated('fog', 3)] };
	const imported = merged(null, patchAt(1, { values: { id: DAY, date: DAY, sleepQuality: 2, tracked: [] } }));
	for (const stored of [null, imported]) {
		const yes = savedAt(8, stored, { ...answers, triggers: { stress: true } });
		const off = stored ? null : false;
		const takenBack = {
			period: off,
			flow: 'light',
			bleedExpected: false,
			alcohol: off,
			triggers: { stress: off },
		};
		const later = savedAt(9, stored, { ...takenBack, mood: 4 });
		for (const both of [merged(yes, later), merged(later, yes)]) {
			assert.deepEqual(both, { ...both, ...answers, mood: 4, exercise: off });
			assert.deepEqual(both.triggers, stored ? { stress: true } : { stress: true, sugar: false });
			assert.deepEqual([...both.tracked].sort(), stored ? ['fog'] : ['aches', 'fog']);
		}
	}
});

test('unticking a saved bleed clears its flow', () => {
	const saved = savedAt(9, savedAt(8, null, { period: true, flow: 'heavy', bleedExpected: true }), {
		period: false,
	});
	assert.deepEqual([saved.period, saved.flow ?? null, Boolean(saved.bleedExpected)], [false, null, false]);
});

test('a draft carries on over what another phone saved, whose note can still be recovered', () => {
	const first = savedAt(7, null, { mood: 3 });
	for (const stored of [null, first]) {
		const opened = stored ?? BLANK;
		const draft = { opened, values: { ...opened, symptoms: [rated('aches')], note: 'Mine' } };
		const theirs = savedAt(8, stored, { symptoms: [rated('fog')], alcohol: true, note: 'Theirs' });
		const form = resumeDraft(DAY, theirs, draft);
		assert.deepEqual(new Set(form.values.symptoms), new Set([rated('aches'), rated('fog')]));
		assert.deepEqual([form.values.alcohol, form.values.note], [true, 'Mine']);
		const { savedNotes } = mergeRecords('checkIns', theirs, patchAt(9, form, theirs));
		assert.deepEqual(
			savedNotes.map(({ text }) => text),
			['Theirs'],
		);
	}
});

test('a draft from 1.0.0 opens, and an edit goes with its check-in', () => {
	assert.deepEqual(resumeDraft(DAY, null, { mood: 2 }).values, { ...BLANK, mood: 2 });
	const saved = savedAt(7, null, { mood: 3 });
	const edit = { opened: saved, values: { ...saved, note: 'Unsaved' } };
	assert.deepEqual([isLiveDraft(edit, saved), isLiveDraft(edit, null)], [true, false]);
});
