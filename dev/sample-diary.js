import { addDays } from '@evenkeel/core/dates';
import { symptomNamed } from '@evenkeel/core/diary/symptoms';
import { doseId } from '@evenkeel/core/treatments/doses';
import { seededRandom } from './random.js';

const DAYS = 182;
const PERIOD_STARTS = [171, 143, 96, 73, 24];
const HEAVY_PERIOD = 96;
const GEL_STARTED = 63;
// Her last week is scripted, by days ago, so that the free tier opens on a pattern and a heads-up.
const LAST_WEEK = { lateEvenings: [6, 5, 3, 2, 1], roughNights: [5, 4, 2] };
const SYMPTOM_NAMES = [
	'Hot flashes',
	'Night sweats',
	'Tiredness',
	'Brain fog',
	'Anxiety',
	'Joint aches',
	'Headaches',
	'Restless legs',
];
const EPISODE_HOURS = [2, 3, 3, 4, 7, 11, 14, 16, 19, 20, 20, 21, 21, 22];
const NOTES = [
	'Lost my thread in the team meeting.',
	'Long walk with Jo. It helped.',
	'Awake at three again.',
	'Changed the duvet for a sheet.',
];

function bleedingOn(daysAgo) {
	const start = PERIOD_STARTS.find((first) => daysAgo <= first && daysAgo > first - 5);
	return start
		? {
				period: true,
				flow: ['medium', start === HEAVY_PERIOD ? 'heavy' : 'medium', 'medium', 'light', 'spotting'][
					start - daysAgo
				],
			}
		: { period: false };
}

function liveOneDay({ chance, between, pick }, date, daysAgo, eveningBefore) {
	const isEased = daysAgo < GEL_STARTED - 12;
	const isWeekend = [5, 6].includes(new Date(date).getUTCDay());
	const isLastWeek = daysAgo < 7;
	const isRough = isLastWeek
		? LAST_WEEK.roughNights.includes(daysAgo)
		: chance(eveningBefore?.alcohol ? 0.85 : isEased ? 0.08 : 0.4);
	const hotFlashCount = isEased ? between(0, 3) : between(3, 7);
	const severities = {
		'hot-flashes': Math.min(3, Math.ceil(hotFlashCount / 2.5)),
		'night-sweats': chance(isRough ? 0.7 : isEased ? 0.04 : 0.55) && between(2, 3),
		tiredness: chance(isRough ? 0.7 : 0.2) && between(isRough ? 2 : 1, 3),
		'brain-fog': chance(isRough ? 0.45 : 0.15) && between(1, 2),
		'anxious-feelings': chance(0.14) && between(1, 2),
		'joint-aches': chance(isEased ? 0.12 : 0.6) && between(1, 2),
		headaches: chance(bleedingOn(daysAgo).period ? 0.5 : 0.06) && between(1, 3),
	};
	const checkIn = {
		id: date,
		date,
		sleepQuality: isRough ? pick([1, 2, 2]) : pick([3, 3, 4, 4, 5]),
		sleepHours: between(...(isRough ? [9, 12] : [13, 16])) / 2,
		mood: isRough ? pick([2, 3, 3]) : pick([3, 3, 4, 4, 5]),
		moodTags: severities['anxious-feelings'] ? ['anxious'] : [],
		symptoms: Object.entries(severities).flatMap(([symptomId, severity]) =>
			severity ? [{ symptomId, severity }] : [],
		),
		...bleedingOn(daysAgo),
		lateEvening: isLastWeek ? LAST_WEEK.lateEvenings.includes(daysAgo) : chance(isWeekend ? 0.35 : 0.1),
		alcohol: !isLastWeek && chance(isWeekend ? 0.65 : 0.14),
		caffeine: chance(0.6) || isLastWeek,
		exercise: chance(0.4),
		note: chance(0.08) ? pick(NOTES) : null,
	};
	const types = [
		...Array(hotFlashCount).fill('hot_flash'),
		...(severities['anxious-feelings'] === 2 ? ['anxiety'] : []),
	];
	const episodes = types.map((type, index) => {
		const at = new Date(`${date}T00:00`);
		at.setHours(pick(EPISODE_HOURS), between(0, 59));
		return {
			id: `sample-${date}-${index}`,
			type,
			date,
			at: at.toISOString(),
			source: pick(['widget', 'app']),
		};
	});
	return { checkIn, episodes };
}

/** Six invented months of perimenopause, up to the day before `today`. Episode times are in this machine's zone. */
export function sampleDiary(today) {
	const random = seededRandom(52);
	const ago = (days) => addDays(today, -days);
	const days = [];
	let previous;
	for (let daysAgo = DAYS; daysAgo >= 1; daysAgo -= 1) {
		previous = liveOneDay(random, ago(daysAgo), daysAgo, previous?.checkIn);
		if (daysAgo < 8 || previous.checkIn.period || random.chance(0.9)) days.push(previous);
	}

	const updatedAt = `${ago(1)}T00:00:00.000Z`;
	const stamped = (records) => records.map((record) => ({ ...record, updatedAt }));
	return {
		user: {
			stage: 'perimenopause',
			hasPeriods: true,
			timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
			updatedAt,
		},
		symptomDefs: stamped(SYMPTOM_NAMES.map((name) => symptomNamed(name))),
		checkIns: stamped(days.map(({ checkIn }) => checkIn)),
		episodes: stamped(days.flatMap(({ episodes }) => episodes)),
		doses: stamped(
			[10, 9, 8, 7, 5, 4, 3, 2, 1].map((daysAgo) => {
				const dose = { treatmentId: 'sample-gel', date: ago(daysAgo), time: '22:00', status: 'taken' };
				return { ...dose, id: doseId(dose.treatmentId, dose) };
			}),
		),
		treatments: stamped([
			{
				id: 'sample-gel',
				name: 'Oestrogen gel and progesterone',
				kind: 'hormone',
				dose: 'One pump, one capsule',
				startDate: ago(GEL_STARTED),
				doseChanges: [{ date: ago(10), dose: 'Two pumps, one capsule' }],
				schedules: [{ from: ago(10), rhythm: 'daily', times: ['22:00'] }],
			},
			{
				id: 'sample-magnesium',
				name: 'Magnesium',
				kind: 'supplement',
				startDate: ago(140),
				stopDate: ago(98),
			},
		]),
	};
}
