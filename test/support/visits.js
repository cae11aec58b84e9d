// Three women, each with a diary that ends on REPORT_DAY and the question that she brings to her doctor.
import { aboutEntity } from '@evenkeel/core/sync/entities';
import { seededRandom } from '../../dev/random.js';
import { mostlyTicked, rated } from '../../dev/women/invent.js';
import { aCheckIn, aCheckUp, afterOnboarding, anEpisode, aSymptom, aTreatment } from './records.js';
import { daysAgo, REPORT_DAY, several } from './reports.js';

const { updatedAt } = aSymptom('Any');

const flashesOn = (date, byDay, atNight) => [
	...several(byDay, (index) => anEpisode(`${date}T${10 + index}:15:00Z`)),
	...several(atNight, (index) => anEpisode(`${date}T0${index}:40:00Z`)),
];

const aReading = (age, fields) => ({ id: `reading-${age}`, date: daysAgo(age), updatedAt, ...fields });

const everyDayFrom = (age) => [{ from: daysAgo(age), rhythm: 'daily', times: ['21:00'] }];

const dosesOf = (treatments, random) =>
	mostlyTicked(treatments, { from: daysAgo(179), to: daysAgo(1) }, random).map((dose) => ({
		...dose,
		updatedAt,
	}));

/** The visit of one of the women in dev/women, with her records as the server stores them. */
export function visitOf(woman) {
	const { user, ...lists } = woman(REPORT_DAY);
	const stored = ([entity, records]) => [entity, aboutEntity(entity).schema().array().parse(records)];
	const diary = { user, ...Object.fromEntries(Object.entries(lists).map(stored)) };
	const [{ purpose, concern }] = diary.appointments;
	return { diary, wishes: { purpose, concern } };
}

/** She switched from gel to a patch 105 days ago, and its dose rose 35 days ago. */
export function doseReview(seed = 1) {
	const random = seededRandom(seed);
	const { between, chance } = random;
	const levelAt = (age) => (age > 105 ? 3 : age > 32 ? 2 : 1);
	const ages = several(180, (age) => age).filter(() => chance(0.93));
	const treatments = [
		aTreatment('Oestrogel', {
			kind: 'hormone',
			dose: '2 pumps',
			schedules: everyDayFrom(300),
			stopDate: daysAgo(106),
		}),
		aTreatment('Evorel', {
			kind: 'hormone',
			dose: '50 mcg',
			switchedFrom: 'oestrogel',
			schedules: [{ from: daysAgo(105), rhythm: 'weekdays', weekdays: [1, 4], times: ['08:00'] }],
			doseChanges: [{ date: daysAgo(35), dose: '75 mcg' }],
			sideEffects: [{ id: 'tender', name: 'Tender breasts', date: daysAgo(26) }],
		}),
		aTreatment('Utrogestan', { kind: 'hormone', dose: '100 mg', schedules: everyDayFrom(300) }),
	];
	const checkIns = ages.map((age) => {
		const level = levelAt(age);
		const period = [21, 20, 19].includes(age);
		return aCheckIn(daysAgo(age), {
			sleepQuality: chance(0.25 * level) ? 2 : 4,
			mood: chance(0.1 * level) ? 2 : 4,
			period,
			flow: period ? 'spotting' : null,
			symptoms: rated({
				'hot-flashes': level - Number(chance(0.35)),
				'night-sweats': level - between(0, 2),
				'brain-fog': between(1, 3),
				'joint-aches': between(-1, 2),
			}),
		});
	});
	const diary = {
		user: { stage: 'post_menopause', hasPeriods: false, lastPeriodDate: '2024-03-10', birthYear: 1973 },
		checkIns,
		episodes: ages.flatMap((age) =>
			flashesOn(daysAgo(age), 3 * levelAt(age) - between(0, 2), levelAt(age) - between(0, 1)),
		),
		treatments,
		doses: dosesOf(treatments, random),
		checkUps: [
			aCheckUp(daysAgo(106), 2, { sleepImpact: 3, feelingDown: 0 }),
			aCheckUp(daysAgo(35), 1, { sleepImpact: 2, workImpact: 2 }),
			aCheckUp(daysAgo(2), 0, { sleepImpact: 1, workImpact: 2, nervous: 1, intimate: ['dryness'] }),
		],
		measurements: [aReading(2, { systolic: 128, diastolic: 82, weightKg: 71.2, weightUnit: 'kg' })],
	};
	const wishes = {
		concern: 'Is this dose right? The flashes are better, but the fog is not.',
		questions: ['Is the spotting from the higher dose?'],
	};
	return { diary, wishes };
}

/** She takes tamoxifen, and has the same symptoms every day. */
export function onTamoxifen(seed = 2) {
	const random = seededRandom(seed);
	const { between, chance } = random;
	const treatments = [
		aTreatment('Tamoxifen', {
			kind: 'medicine',
			dose: '20 mg',
			schedules: everyDayFrom(400),
			sideEffects: [{ id: 'cramps', name: 'Leg cramps', date: daysAgo(40) }],
		}),
	];
	const checkIns = several(90, (age) =>
		aCheckIn(daysAgo(age), {
			sleepQuality: between(1, 3),
			sleepHours: between(9, 13) / 2,
			mood: between(2, 4),
			period: false,
			symptoms: rated({
				'hot-flashes': chance(1 - age / 100) ? 3 : between(1, 2),
				'night-sweats': between(2, 3),
				tiredness: between(1, 3),
				'joint-aches': between(1, 2),
				'brain-fog': chance(0.2) ? 2 : 1,
			}),
		}),
	);
	const diary = {
		user: {
			stage: 'surgical',
			hasPeriods: false,
			lastPeriodDate: '2025-04-02',
			birthYear: 1977,
			medicalContext: ['breastCancer'],
		},
		checkIns,
		episodes: several(90, (age) =>
			flashesOn(daysAgo(age), between(4, 7) + (age < 40 ? 3 : 0), between(2, 5)),
		).flat(),
		treatments,
		doses: dosesOf(treatments, random),
		checkUps: [
			aCheckUp(daysAgo(3), 2, {
				sleepImpact: 3,
				littleInterest: 1,
				feelingDown: 1,
				intimate: ['dryness', 'painfulSex'],
			}),
		],
		measurements: [aReading(3, { systolic: 134, diastolic: 84 })],
	};
	const wishes = {
		days: 90,
		concern: 'The flashes and sweats never let up. I am thinking of stopping tamoxifen.',
		questions: ['What can I take for them that is safe with tamoxifen?'],
	};
	return { diary, wishes };
}

/** She is 44. Migraine comes before her irregular periods, and six other symptoms come more often. */
export function migraineBeforePeriods(seed = 3) {
	const { between, chance } = seededRandom(seed);
	const migraine = aSymptom('Migraine');
	const usual = afterOnboarding().symptomDefs;
	const starts = [12, 57, 80, 118, 142, 183, 209, 243, 271];
	const checkIns = several(280, (age) => {
		const dayOfPeriod = starts.map((start) => start - age).find((day) => day >= -3 && day < 5);
		const others = Object.fromEntries(usual.map(({ id }) => [id, chance(0.3) ? between(1, 2) : 0]));
		return aCheckIn(daysAgo(age), {
			sleepQuality: between(2, 5),
			sleepHours: between(12, 16) / 2,
			mood: between(2, 5),
			period: dayOfPeriod >= 0,
			flow: dayOfPeriod >= 0 ? 'medium' : null,
			symptoms: rated({ ...others, [migraine.id]: chance(dayOfPeriod < 0 ? 0.8 : 0.02) ? between(2, 3) : 0 }),
		});
	});
	const diary = {
		user: { stage: 'not_sure', birthYear: 1982 },
		symptomDefs: [...usual, migraine],
		checkIns,
		checkUps: [aCheckUp(daysAgo(1), 1, { workImpact: 3, sexImpact: null, feelingDown: 0 })],
		measurements: [aReading(1, { systolic: 118, diastolic: 76, weightKg: 64, weightUnit: 'st' })],
	};
	const wishes = { concern: 'Are my migraines linked to my periods, which are all over the place?' };
	return { diary, wishes };
}
