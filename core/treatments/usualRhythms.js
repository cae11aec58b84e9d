import { addDays } from '../dates.js';
import { weekdayOf } from './schedules.js';

const MORNING = ['08:00'];
const BEDTIME = ['22:00'];

const daily = (times) => () => ({ rhythm: 'daily', times });
const every = (length) => () => ({ rhythm: 'every', length, times: MORNING });
const cycle = (first, last, times) => () => ({ rhythm: 'cycle', length: 28, first, last, times });

const weekly = (gaps, rest) => (start) => ({
	rhythm: 'weekdays',
	weekdays: gaps.map((gap) => weekdayOf(addDays(start, gap))).sort(),
	times: MORNING,
	loadingDays: 0,
	...rest,
});

const loading = (weeks) => [
	`Daily for ${weeks} weeks, then twice a week`,
	weekly([0, 3], { loadingDays: weeks * 7, times: BEDTIME }),
];

function monthly(start) {
	const day = Math.min(Number(start.slice(8)), 28);
	return { rhythm: 'monthly', first: day, last: day, times: MORNING };
}

/** Each is `[label, (startDate) => part of a routine]`. */
export const USUAL_RHYTHMS = {
	daily: ['Once a day', daily(MORNING)],
	nightly: ['Every night', daily(BEDTIME)],
	twiceDaily: ['Twice a day', daily(['08:00', '20:00'])],
	threeDaily: ['Three times a day', daily(['08:00', '14:00', '22:00'])],
	alternateDays: ['Every other day', every(2)],
	twiceWeekly: ['Twice a week', weekly([0, 3])],
	weekly: ['Once a week', weekly([0])],
	nights14: ['14 nights of 28', cycle(1, 14, BEDTIME)],
	nights12: ['Nights 15 to 26', cycle(15, 26, BEDTIME)],
	nights25: ['Nights 1 to 25', cycle(1, 25, BEDTIME)],
	days12: ['12 days of 28', cycle(1, 12, MORNING)],
	days14: ['14 days of 28', cycle(1, 14, MORNING)],
	days21: ['21 days on, 7 off', cycle(1, 21, BEDTIME)],
	load2: loading(2),
	load3: loading(3),
	load4: loading(4),
	every3Weeks: ['Every 3 weeks', every(21)],
	every4Weeks: ['Every 4 weeks', every(28)],
	every12Weeks: ['Every 12 weeks', every(84)],
	every90Days: ['Every 90 days', every(90)],
	monthly: ['Once a month', monthly],
};
