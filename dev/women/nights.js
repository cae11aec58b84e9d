import { addDays } from '@evenkeel/core/dates';
import { triggerNamed } from '@evenkeel/core/diary/flags';
import { symptomNamed } from '@evenkeel/core/diary/symptoms';
import { seededRandom } from '../random.js';
import { asUpload, bleedingOn, bornYearsAgo, liveDays, rated, someHours } from './invent.js';

// In days ago.
const DIARY_BEGAN = 220;
const PERIODS = [209, 183, 142, 118, 80, 57, 12];

const FLOWS = ['medium', 'heavy', 'medium', 'light', 'spotting'];
const SYMPTOMS = [
	'Hot flashes',
	'Tiredness',
	'Brain fog',
	'Anxiety',
	'Joint aches',
	'Mood swings',
	'Migraine',
];
const FLASH_HOURS = [2, 4, 10, 12, 13, 20];

/** She is 44 and works four nights in every eight. Migraine comes before her irregular periods. */
export function onNightShifts(today) {
	const random = seededRandom(44);
	const { between, chance } = random;
	const ago = (days) => addDays(today, -days);
	const nightShift = triggerNamed('A night shift');
	const isWorking = (daysAgo) => daysAgo % 8 < 4;

	function liveDay(daysAgo) {
		const bleeding = bleedingOn(daysAgo, PERIODS, FLOWS);
		const isPeriodNear = PERIODS.some((start) => daysAgo > start && daysAgo <= start + 3);
		const isRough = chance(isWorking(daysAgo + 1) ? 0.7 : 0.1);
		if (daysAgo > 7 && !bleeding.period && chance(0.12)) return null;
		const flashHours = someHours(chance(0.3) ? between(1, 2) : 0, FLASH_HOURS, random);
		return {
			sleepQuality: isRough ? 2 : between(3, 5),
			sleepHours: between(...(isRough ? [9, 12] : [13, 17])) / 2,
			mood: between(isRough ? 2 : 3, 4),
			symptoms: rated({
				'hot-flashes': flashHours.length,
				tiredness: chance(isRough ? 0.7 : 0.2) && between(1, 3),
				'brain-fog': chance(0.3) && between(1, 2),
				'anxious-feelings': chance(0.25) && between(1, 2),
				'joint-aches': chance(0.25) && between(1, 2),
				'mood-swings': chance(0.25) && between(1, 2),
				[symptomNamed('Migraine').id]: chance(isPeriodNear ? 0.8 : 0.02) && between(2, 3),
			}),
			...bleeding,
			caffeine: chance(0.7),
			triggers: { [nightShift.id]: isWorking(daysAgo) },
			flashHours,
		};
	}

	const diary = {
		user: {
			stage: 'not_sure',
			hasPeriods: true,
			birthYear: bornYearsAgo(44, today),
			goal: 'periods',
			sleepsFrom: '08:30',
			sleepsUntil: '15:00',
		},
		symptomDefs: SYMPTOMS.map((name) => symptomNamed(name)),
		triggerDefs: [nightShift],
		...liveDays(today, DIARY_BEGAN, random, liveDay),
		measurements: [
			{ id: 'latest', date: ago(2), systolic: 118, diastolic: 76, weightKg: 64, weightUnit: 'kg' },
		],
		appointments: [
			{
				id: 'first',
				day: ago(-1),
				time: '16:20',
				purpose: 'first',
				concern: 'Are my migraines linked to my periods, which are all over the place?',
				preparedOn: ago(2),
			},
		],
	};
	return asUpload(diary, today);
}
