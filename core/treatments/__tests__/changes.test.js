import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aTreatment } from '../../../test/support/records.js';
import { diaryOf, having, times } from '../../patterns/__tests__/diaries.js';
import { parseRecord } from '../../schemas/parseRecord.js';
import { changeSchema } from '../../schemas/treatmentChange.js';
import { CATALOGUE, usualRhythmsOf } from '../catalogue.js';
import { fieldsAfter } from '../changes.js';
import { doseOn } from '../events.js';
import { coilDates, progestogenCourses } from '../hormones.js';
import { regimensOf } from '../regimens.js';
import { dosesDue } from '../schedules.js';
import { symptomRows, timelineRange, treatmentRows } from '../timeline.js';
import { answersFor, answersSchema, treatmentFrom } from '../treatmentAnswers.js';
import { CAPSULES, PATCH, scheduled } from './regimen.js';

process.env.TZ = 'America/Los_Angeles';

const TODAY = '2026-11-10';
const A_YEAR = { from: '2026-10-01', to: '2027-10-01' };

/** Opens the form, changes some answers and saves. */
function throughTheForm(saved, { routine, ...changes } = {}, today = TODAY) {
	const opened = answersFor(saved, today);
	const answers = answersSchema(saved, today).parse({
		...opened,
		...changes,
		routine: { ...opened.routine, ...routine },
	});
	const { record, reason } = parseRecord('treatments', {
		...aTreatment('new'),
		...saved,
		...treatmentFrom(answers, saved, today),
	});
	return record ?? assert.fail(reason);
}

const datesOf = (treatment) => [...new Set(dosesDue(treatment, A_YEAR).map(({ date }) => date))];

test('a cycle that starts on 1 December, saved three times in Los Angeles, still does', () => {
	const first = throughTheForm(undefined, {
		name: 'Capsules',
		kind: 'hormone',
		startDate: '2026-12-01',
		routine: { rhythm: 'cycle' },
	});
	assert.deepEqual(throughTheForm(throughTheForm(first)), first);
	assert.equal(datesOf(first)[0], '2026-12-01');
});

test('under every usual rhythm, a new time of day moves no day, course or pack', () => {
	const startDate = '2026-11-01';
	const routines = new Map(
		CATALOGUE.flatMap(({ name, combinedDays }) =>
			usualRhythmsOf(name, startDate).map(({ label, routine }) => [
				label + Boolean(combinedDays),
				{ name, routine },
			]),
		),
	);
	const coursesOf = (treatment) => progestogenCourses([treatment], A_YEAR).map(({ from, to }) => [from, to]);
	for (const answers of routines.values()) {
		const before = throughTheForm(undefined, { ...answers, kind: 'medicine', startDate }, startDate);
		const after = throughTheForm(before, { routine: { times: ['06:45'] } });
		assert.deepEqual([datesOf(after), coursesOf(after)], [datesOf(before), coursesOf(before)], answers.name);
		for (const { date, time } of dosesDue(after, A_YEAR))
			assert.equal(time === '06:45', date >= TODAY, answers.name);
	}
});

test('a treatment from 1.0.0 saves unchanged, and a schedule given to it starts that day', () => {
	const old = aTreatment('Evorel', {
		startDate: '2025-01-01',
		dose: '25',
		doseChanges: [{ date: '2025-06-01', dose: '50' }],
	});
	assert.deepEqual(throughTheForm(old), old);
	assert.equal(datesOf(throughTheForm(old, { routine: { rhythm: 'daily' } }))[0], TODAY);
});

test('correcting the start date moves the first schedule with it', () => {
	for (const startDate of ['2026-10-20', '2026-11-05'])
		assert.equal(datesOf(throughTheForm(scheduled('Gel'), { startDate }))[0], startDate);
});

test('correcting the start date leaves a ring’s days, and the length of a new daily start, as the form shows them', () => {
	const ring = scheduled('Estring', { rhythm: 'every', length: 90 });
	assert.deepEqual(datesOf(throughTheForm(ring, { startDate: '2025-01-15' })), datesOf(ring));
	const routine = { rhythm: 'weekdays', weekdays: [1, 4], loadingDays: 14 };
	const inserts = throughTheForm(undefined, { name: 'Vagifem', kind: 'hormone', routine });
	assert.deepEqual(
		throughTheForm(inserts, { startDate: '2026-11-01' }).schedules.map(({ from }) => from),
		['2026-11-01', '2026-11-15'],
	);
});

test('a new coil is given as long as the old one, and five years at most', () => {
	const nextAfter = (replaceOn) => {
		const coil = throughTheForm(undefined, {
			name: 'Coil',
			kind: 'other',
			startDate: '2023-11-10',
			replaceOn,
		});
		return coilDates({ ...coil, ...fieldsAfter(coil, { type: 'refit', date: TODAY }) }, TODAY).replaceOn;
	};
	assert.deepEqual([TODAY, '2033-11-10'].map(nextAfter), ['2029-11-10', '2031-11-10']);
});

test('a coil takes its replacement date, which must follow its fitting', () => {
	const coil = { name: 'Mirena', kind: 'hormone', startDate: '2023-03-01' };
	assert.deepEqual(datesOf(throughTheForm(undefined, { ...coil, replaceOn: '2027-03-01' })), ['2027-03-01']);
	assert.throws(() => throughTheForm(undefined, { ...coil, replaceOn: '2022-03-01' }), /after it was fitted/);
});

test('after 25 mcg, 50 mcg and a blank change, no old dose is shown and she is asked', () => {
	const doseChanges = [
		{ date: '2026-11-03', dose: '50 mcg' },
		{ date: '2026-11-05', dose: '' },
	];
	const treatment = aTreatment('Patch', { dose: '25 mcg', doseChanges });
	assert.deepEqual([doseOn(treatment, '2026-11-04'), doseOn(treatment, TODAY)], ['50 mcg', null]);
	assert.throws(() => throughTheForm(treatment), /Say what the new dose is/);
});

const changed = (treatment, change) => ({ ...treatment, ...fieldsAfter(treatment, change) });

test('a stop cannot be dated before a dose that she has been on', () => {
	const raised = changed(PATCH, { type: 'dose', date: '2026-11-09', dose: '75' });
	const stop = { date: '2026-11-05', dose: '', reason: '', sideEffects: [], otherEffect: '' };
	assert.throws(() => changeSchema(raised, 'stop', TODAY).parse(stop), /before your present dose/);
});

const inBrief = (treatments, today) =>
	regimensOf(treatments, today).map(
		({ from, items }) => `${from} ${items.map(({ treatment }) => treatment.name)}`,
	);

test('things started together are one regimen, and a switch is one change, however soon it comes', () => {
	const fromDay15 = aTreatment('Utrogestan', { startDate: '2026-11-16' });
	assert.deepEqual(inBrief([PATCH, fromDay15], '2027-01-01'), ['2026-11-02 Estradot,Utrogestan']);
	const switched = [
		aTreatment('Oestrogel', { startDate: TODAY }),
		changed(PATCH, { type: 'switch', date: TODAY }),
	];
	assert.deepEqual(inBrief(switched, TODAY), ['2026-11-02 Estradot', '2026-11-10 Oestrogel']);
	assert.deepEqual(
		regimensOf(switched, TODAY).map(({ events }) => events.length),
		[1, 2],
	);
});

test('the timeline puts a switch on one row, shows courses, and leaves unlogged weeks empty', () => {
	const gel = aTreatment('Oestrogel', { startDate: '2026-01-01', stopDate: '2026-11-01' });
	const range = timelineRange('2026-11-02', TODAY);
	const [oestrogen, progesterone] = treatmentRows([gel, { ...PATCH, dose: '50 mcg' }, CAPSULES], range);
	assert.deepEqual(
		[oestrogen.label, ...oestrogen.bands.map(({ label }) => label)],
		['Estrogen', 'Gel', 'Patch 50'],
	);
	assert.deepEqual(progesterone.bands, [{ from: '2026-11-01', to: TODAY }]);
	const [fog] = symptomRows(diaryOf(times(14, having('brain-fog'))), range);
	assert.deepEqual(
		fog.columns.map(({ value }) => value),
		[...times(10, null), 2, 2],
	);
});
