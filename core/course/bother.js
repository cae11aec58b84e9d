import { daysBetween } from '../dates.js';

// Evenkeel's own question. It is no validated scale, so it shows change and has no bands.
export const BOTHER_QUESTION = 'In the last seven days, how much have hot flashes bothered you?';

export const BOTHER_RATINGS = {
	1: 'Hardly at all',
	2: 'A little',
	3: 'A fair amount',
	4: 'A lot',
	5: 'They took over',
};

const A_LOT = 4;
const WEEKS_TO_SUGGEST_A_DOCTOR = 3;

/** She is asked once a week. `ratings` come oldest first, here and below. */
export const isBotherDue = (ratings, today) =>
	ratings.length === 0 || daysBetween(ratings.at(-1).ratedOn, today) >= 7;

/** How her latest rating stands against her first. */
export function botherInWords(ratings) {
	const [first, latest] = [ratings[0].rating, ratings.at(-1).rating];
	const [then, now] = [first, latest].map((rating) => `“${BOTHER_RATINGS[rating].toLowerCase()}”`);
	if (ratings.length === 1) return `You began at ${now}. The question comes back once a week.`;
	const hardWeeks = ratings.length - 1 - ratings.findLastIndex(({ rating }) => rating < A_LOT);
	if (hardWeeks >= WEEKS_TO_SUGGEST_A_DOCTOR)
		return `You began at ${then}, and your last ${hardWeeks} answers have all been “a lot” or more. That is no fault of yours, and you do not have to put up with it. A doctor has more to offer, with hormones or without.`;
	if (latest < first) return `Flashes bother you less than when you began: from ${then} to ${now}.`;
	if (latest === first)
		return `You said ${now}, as you did when you began. One week can differ a lot from the next.`;
	return `Flashes bother you more than when you began: from ${then} to ${now}. That is no fault of yours. If it lasts, a doctor has more to offer.`;
}
