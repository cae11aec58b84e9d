import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aTreatment } from '../../../test/support/records.js';
import { CATALOGUE, suggestMedicines } from '../catalogue.js';
import { treatmentCautions } from '../cautions.js';
import { fieldsAfter } from '../changes.js';
import { checksAhead } from '../checks.js';
import { hrtOn, progestogenCourses } from '../hormones.js';
import { medicineOf } from '../medicineOf.js';
import { CAPSULES, PATCH, scheduled } from './regimen.js';

const today = '2026-11-10';

test('every name in the catalogue is recognised as what it is', () => {
	for (const { name, medicineClass } of CATALOGUE)
		assert.equal(medicineOf({ name }).medicineClass, medicineClass, name);
});

test('names as she writes them are recognised, and lookalikes are not', () => {
	const classes = {
		'evorel50 patches': 'oestrogen',
		'Oestrogen gel': 'oestrogen',
		'Femring vaginal ring': 'oestrogen',
		'Premarin vaginal cream': 'vaginal',
		'Vaginal oestrogen': 'vaginal',
		'Estradiol pessaries': 'vaginal',
		'Femoston 1/5 conti': 'combinedContinuous',
		'Elleste Duet Conti': 'combinedContinuous',
		'Oestrogel + Utrogestan': 'combined',
		'Hormonal coil': 'progestogen',
		'Copper coil': undefined,
		'Progesterone cream': undefined,
		'Plant oestrogen': undefined,
		Phytoestrogens: undefined,
		'Yoga with Gina': undefined,
		'HRT patch': undefined,
	};
	for (const [name, expected] of Object.entries(classes))
		assert.equal(medicineOf({ name }).medicineClass, expected, name);
	assert.equal(medicineOf({ name: 'HRT patch', medicineClass: 'oestrogen' }).medicineClass, 'oestrogen');
});

test('a few letters, the other spelling or a slip find a medicine', () => {
	const firstFor = (typed) => suggestMedicines(typed)[0]?.name;
	assert.deepEqual(
		['utro', 'oestrogen pat', 'Utrogeston', 'evorel 50', 'proge', 'magnesium', ''].map(firstFor),
		['Utrogestan', 'Estradiol patch', 'Utrogestan', 'Evorel', 'Progesterone', undefined, undefined],
	);
});

test('the sort of HRT, and its progestogen courses, follow from names and schedules', () => {
	const nights25 = scheduled('Utrogestan', { rhythm: 'cycle', length: 28, first: 1, last: 25 });
	assert.deepEqual(
		[[CAPSULES], [nights25], [aTreatment('Mirena')], [aTreatment('Utrogestan')], []].map((others) =>
			hrtOn([PATCH, ...others], today),
		),
		['sequential', 'continuous', 'continuous', 'unknown', 'oestrogenOnly'],
	);
	const courses = progestogenCourses([scheduled('Femoston'), nights25], {
		from: '2026-11-20',
		to: '2026-12-13',
	});
	assert.deepEqual(
		courses.map(({ from, to }) => `${from} ${to}`),
		['2026-11-15 2026-11-28', '2026-12-13 2026-12-26'],
	);
});

const cautionsFor = (treatments, user) =>
	treatmentCautions({ treatments, user, today }).map(({ kind }) => kind);

test('whole-body oestrogen with a womb and no progestogen brings a caution', () => {
	for (const treatments of [
		[PATCH],
		[aTreatment('Femring')],
		[PATCH, { ...CAPSULES, stopDate: '2026-11-09' }],
	])
		assert.deepEqual(cautionsFor(treatments), ['noProgestogen']);
	const fromDay15 = aTreatment('Utrogestan', { startDate: '2026-11-16' });
	for (const treatments of [[PATCH, fromDay15], [aTreatment('Vagifem')], [aTreatment('Evorel Conti')]])
		assert.deepEqual(cautionsFor(treatments), []);
	assert.deepEqual(cautionsFor([PATCH], { medicalContext: ['hysterectomy'] }), []);
});

test('a coil counts for five years with oestrogen, whatever its own date, until it is replaced', () => {
	const coil = scheduled('Mirena', { from: '2021-11-09', rhythm: 'every', length: 2922 });
	assert.deepEqual([cautionsFor([coil]), cautionsFor([PATCH, coil])], [[], ['overdueCoil']]);
	const replaced = { ...coil, ...fieldsAfter(coil, { type: 'refit', date: today }) };
	assert.deepEqual(cautionsFor([PATCH, replaced]), []);
	assert.equal(checksAhead({ treatments: [replaced], today })[0].date, '2031-11-10');
});

const nextCheck = (treatment, user, on = today) =>
	checksAhead({ treatments: [treatment], user, today: on })[0]?.date;

test('a review is three months after a change and then yearly, unless she has her own date', () => {
	const changed = { ...PATCH, doseChanges: [{ date: '2026-11-30', dose: '75' }] };
	assert.deepEqual(
		[
			nextCheck(PATCH),
			nextCheck(changed, {}, '2026-12-01'),
			nextCheck(PATCH, { reviewedOn: '2027-02-10' }, '2027-02-10'),
			nextCheck(PATCH, {}, '2031-06-01'),
			nextCheck(PATCH, { reviewOn: '2026-12-24' }),
			nextCheck(aTreatment('Magnesium')),
		],
		['2027-02-02', '2027-02-28', '2028-02-10', '2032-02-02', '2026-12-24', undefined],
	);
});

test('liver tests move on as she has them, and come to an end', () => {
	const after = (testedOn) => nextCheck(aTreatment('Veozah', { testedOn }), {}, testedOn);
	assert.deepEqual([undefined, '2026-11-27', '2027-02-03', '2027-08-01'].map(after), [
		'2026-12-01',
		'2027-01-01',
		'2027-05-01',
		undefined,
	]);
});
