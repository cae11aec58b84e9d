import { addDays } from '@evenkeel/core/dates';
import { symptomNamed } from '@evenkeel/core/diary/symptoms';
import { seededRandom } from '../random.js';
import { asUpload, bornYearsAgo, liveDays, mostlyTicked, rated, someHours } from './invent.js';

// In days ago.
const DIARY_BEGAN = 90;
const TAMOXIFEN_BEGAN = 400;

const SYMPTOMS = ['Hot flashes', 'Night sweats', 'Tiredness', 'Brain fog', 'Joint aches'];
const FLASH_HOURS = [0, 2, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21];

/** She is 52, on tamoxifen after breast cancer, with symptoms every day. Her review is in three weeks. */
export function onTamoxifen(today) {
	const random = seededRandom(52);
	const { between, chance } = random;
	const ago = (days) => addDays(today, -days);
	const treatments = [
		{
			id: 'tamoxifen',
			name: 'Tamoxifen',
			kind: 'medicine',
			dose: '20 mg',
			startDate: ago(TAMOXIFEN_BEGAN),
			schedules: [{ from: ago(TAMOXIFEN_BEGAN), rhythm: 'daily', times: ['08:00'] }],
			scheduledOn: ago(DIARY_BEGAN),
			sideEffects: [{ id: 'cramps', name: 'Leg cramps', date: ago(40) }],
		},
	];

	const liveDay = (daysAgo) => ({
		sleepQuality: between(1, 3),
		sleepHours: between(9, 13) / 2,
		timesWoken: between(2, 5),
		mood: between(2, 4),
		symptoms: rated({
			'hot-flashes': chance(daysAgo < 40 ? 0.7 : 0.25) ? 3 : 2,
			'night-sweats': between(2, 3),
			tiredness: between(1, 3),
			'brain-fog': chance(0.2) ? 2 : 1,
			'joint-aches': between(1, 2),
		}),
		period: false,
		caffeine: chance(0.5),
		exercise: chance(0.3),
		flashHours: someHours(between(6, 10) + (daysAgo < 40 ? 3 : 0), FLASH_HOURS, random),
	});

	const diary = {
		user: {
			stage: 'surgical',
			hasPeriods: false,
			lastPeriodDate: ago(600),
			birthYear: bornYearsAgo(52, today),
			medicalContext: ['breastCancer'],
			goal: 'hotFlashes',
		},
		symptomDefs: SYMPTOMS.map((name) => symptomNamed(name)),
		...liveDays(today, DIARY_BEGAN, random, liveDay),
		treatments,
		doses: mostlyTicked(treatments, { from: ago(DIARY_BEGAN), to: ago(1) }, random),
		checkUps: [
			{
				id: ago(3),
				date: ago(3),
				sleepImpact: 3,
				workImpact: 2,
				relationshipImpact: 1,
				sexImpact: 3,
				intimate: ['dryness', 'painfulSex'],
				nervous: 2,
				worrying: 1,
				littleInterest: 1,
				feelingDown: 1,
			},
		],
		measurements: [{ id: 'latest', date: ago(3), systolic: 134, diastolic: 84 }],
		appointments: [
			{
				id: 'review',
				day: ago(-21),
				purpose: 'review',
				place: 'Breast clinic',
				concern: 'The flashes and sweats never let up. I am thinking of stopping tamoxifen.',
			},
		],
		savedQuestions: [
			{
				id: 'safe',
				text: 'What can I take that is safe with tamoxifen?',
				savedAt: `${ago(9)}T12:00:00.000Z`,
			},
		],
	};
	return asUpload(diary, today);
}
