import { addDays } from '@evenkeel/core/dates';
import { symptomNamed } from '@evenkeel/core/diary/symptoms';
import { seededRandom } from '../random.js';
import { asUpload, bleedingOn, bornYearsAgo, liveDays, mostlyTicked, rated, someHours } from './invent.js';

// In days ago.
const DIARY_BEGAN = 130;
const HRT_BEGAN = 98;
const DOSE_ROSE = 38;
const PERIODS = [121];
const WITHDRAWAL_BLEEDS = [69, 41, 13];
const SPOTTING = [30];

const SYMPTOMS = ['Hot flashes', 'Night sweats', 'Tiredness', 'Brain fog', 'Bloating'];
const FLASH_HOURS = [1, 3, 4, 8, 11, 14, 16, 19, 21];

const treatmentsOf = (ago) => [
	{
		id: 'patch',
		name: 'Evorel',
		kind: 'hormone',
		dose: '50 mcg',
		startDate: ago(HRT_BEGAN),
		doseChanges: [{ date: ago(DOSE_ROSE), dose: '75 mcg' }],
		schedules: [{ from: ago(HRT_BEGAN), rhythm: 'weekdays', weekdays: [1, 4], times: ['08:00'] }],
		sideEffects: [{ id: 'tender', name: 'Tender breasts', date: ago(DOSE_ROSE - 7) }],
	},
	{
		id: 'progesterone',
		name: 'Utrogestan',
		kind: 'hormone',
		dose: '200 mg',
		startDate: ago(HRT_BEGAN),
		schedules: [{ from: ago(HRT_BEGAN), rhythm: 'cycle', length: 28, first: 15, last: 28, times: ['22:00'] }],
	},
];

/** She is 48, on a patch with cyclical progesterone. Its dose rose five weeks ago, and her review is in three days. */
export function onAPatch(today) {
	const random = seededRandom(48);
	const { between, chance, pick } = random;
	const ago = (days) => addDays(today, -days);
	const treatments = treatmentsOf(ago);

	let drankLastNight = false;
	function liveDay(daysAgo) {
		const level = [HRT_BEGAN - 12, DOSE_ROSE - 5, 0].filter((day) => daysAgo > day).length;
		const isOnProgesterone = daysAgo <= HRT_BEGAN && (HRT_BEGAN - daysAgo) % 28 >= 14;
		const isRough = chance(drankLastNight ? 0.85 : 0.12 * level);
		const spotting = bleedingOn(daysAgo, SPOTTING, ['spotting', 'spotting']);
		const bleeding = spotting.period
			? spotting
			: bleedingOn(daysAgo, [...PERIODS, ...WITHDRAWAL_BLEEDS], ['medium', 'medium', 'light', 'light']);
		drankLastNight = chance(0.25);
		if (daysAgo > 7 && !bleeding.period && chance(0.1)) return null;
		return {
			sleepQuality: isRough ? 2 : between(3, 5),
			sleepHours: between(...(isRough ? [10, 12] : [13, 16])) / 2,
			mood: isRough ? between(2, 3) : pick([3, 4, 4, 5]),
			symptoms: rated({
				'hot-flashes': level - Number(level > 1 && chance(0.35)),
				'night-sweats': level - between(0, 2),
				tiredness: chance(isRough ? 0.7 : 0.2) && between(1, 2),
				'brain-fog': chance(0.8) && pick([1, 2, 2, 3]),
				bloating: chance(isOnProgesterone ? 0.7 : 0.05) && between(1, 2),
			}),
			...bleeding,
			alcohol: drankLastNight,
			exercise: chance(0.4),
			flashHours: someHours(3 * level - between(0, 2), FLASH_HOURS, random),
		};
	}

	const checkUp = (daysAgo, answers) => ({
		id: ago(daysAgo),
		date: ago(daysAgo),
		workImpact: 2,
		worrying: 0,
		littleInterest: 0,
		...answers,
	});
	const diary = {
		user: { stage: 'perimenopause', hasPeriods: true, birthYear: bornYearsAgo(48, today), goal: 'treatment' },
		symptomDefs: SYMPTOMS.map((name) => symptomNamed(name)),
		...liveDays(today, DIARY_BEGAN, random, liveDay),
		treatments,
		doses: mostlyTicked(treatments, { from: ago(HRT_BEGAN), to: ago(1) }, random),
		checkUps: [
			checkUp(HRT_BEGAN + 1, { sleepImpact: 3, nervous: 2, feelingDown: 1 }),
			checkUp(DOSE_ROSE + 1, { sleepImpact: 2, nervous: 1, feelingDown: 0 }),
		],
		measurements: [{ id: 'first', date: ago(HRT_BEGAN + 1), systolic: 124, diastolic: 78 }],
		appointments: [
			{
				id: 'review',
				day: ago(-3),
				time: '09:40',
				purpose: 'review',
				concern: 'Is this dose right? The flashes are better, but the fog is not.',
			},
		],
		savedQuestions: [
			{ id: 'spotting', text: 'Was the spotting from the higher dose?', savedAt: `${ago(28)}T12:00:00.000Z` },
		],
	};
	return asUpload(diary, today);
}
