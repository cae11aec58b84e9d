import { IMPORTED_AT } from '../sync/importTimes.js';
import { ratingOn } from './days.js';

// A few imported days among many of her own hardly move a share.
const LEAST_IMPORTED = 0.2;

// A file with the symptom on this share of at least so many days in a row has few days without it to hide.
const DAILY = { share: 0.8, leastDays: 14 };

const isImported = ({ updatedAt, changedAt = {} }) =>
	updatedAt === IMPORTED_AT || Object.keys(changedAt).some((key) => key.startsWith('import~'));

/**
 * Period apps and sheets of ticks record a symptom only when it came. Those days can be counted, but they give no
 * share, and nothing to compare. Makes the test for such a symptom, over all the `days` of a range.
 */
export function lacksNoesIn(days) {
	const places = days.flatMap(({ checkIn }, place) => (checkIn && isImported(checkIn) ? place : []));
	return (symptom) => {
		const known = places.filter((place) => ratingOn(days[place], symptom) !== null);
		if (known.length === 0 || known.some((place) => ratingOn(days[place], symptom) === 0)) return false;
		const isKnown = (day) => ratingOn(day, symptom) !== null;
		if (known.length < LEAST_IMPORTED * days.filter(isKnown).length) return false;

		const stretch = days.slice(known[0], known.at(-1) + 1);
		const isDaily =
			known.length >= DAILY.share * Math.max(stretch.length, Math.min(DAILY.leastDays, days.length));
		// A restored check-in asked about it every time, and says no to other things.
		const entries = stretch.filter(({ checkIn }) => checkIn);
		const saysNo = ({ checkIn: { tracked, symptoms = [] } }) => !tracked || tracked.length > symptoms.length;
		return !isDaily && !(entries.every(isKnown) && entries.some(saysNo));
	};
}
