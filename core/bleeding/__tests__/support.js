import { addDays } from '../../dates.js';
import { bleedFrom, times, TODAY } from '../../patterns/__tests__/diaries.js';

export const PERI = { stage: 'perimenopause', hasPeriods: true };
export const POST = { stage: 'post_menopause', hasPeriods: false };
export const MARKED = { bleedExpected: true };

export const ago = (days) => addDays(TODAY, -days);

export const bled = (daysAgo, length = 3, flow = 'light', fields) =>
	bleedFrom(ago(daysAgo), times(length, flow), fields);

export const taking = (name, daysAgo, fields) => ({
	id: name,
	name,
	kind: 'hormone',
	startDate: ago(daysAgo),
	updatedAt: '2020-01-01T00:00:00.000Z',
	...fields,
});

/** A patch, with progesterone on days 15 to 28. A course ends 27 days after the start, and every 28 days from then. */
export const sequentialHrt = (daysAgo) => [
	taking('Estradiol patch', daysAgo),
	taking('Utrogestan', daysAgo, {
		schedules: [{ from: ago(daysAgo), rhythm: 'cycle', length: 28, first: 15, last: 28, times: ['22:00'] }],
	}),
];
