import { addDays, daysBetween } from '../dates.js';
import { sumOf } from '../numbers.js';
import { treatmentEvents } from '../treatments/events.js';

/** How far back a check-up's questions look. */
export const CHECK_UP_DAYS = 14;

const POSITIVE_FROM = 3;
const MONTH = 30;
const WEEK = 7;

const scoreOf = (...answers) => (answers.every(Number.isInteger) ? sumOf(answers) : null);

/** The PHQ-4's scores, each null unless all its items are answered. One answer can make its pair positive. */
export function phq4Of({ nervous, worrying, littleInterest, feelingDown }) {
	const reaches = (first, second) => (first ?? 0) + (second ?? 0) >= POSITIVE_FROM;
	return {
		anxiety: scoreOf(nervous, worrying),
		depression: scoreOf(littleInterest, feelingDown),
		total: scoreOf(nervous, worrying, littleInterest, feelingDown),
		positive: [
			reaches(nervous, worrying) && 'anxiety',
			reaches(littleInterest, feelingDown) && 'depression',
		].filter(Boolean),
	};
}

/**
 * Why a check-up is worth offering today: as a treatment changes, four weeks after, or a month after the last.
 * `occasion` stays the same for as long as it is the same offer.
 * @returns {{ reason: 'change' | 'settled' | 'monthly', occasion: string } | undefined}
 */
export function checkUpOffer({ checkUps = [], treatments = [], user, today }) {
	const last = checkUps.at(-1)?.date;
	if (daysBetween(last, today) < CHECK_UP_DAYS) return undefined;

	const changeBetween = (first, final) =>
		treatmentEvents(treatments, { from: addDays(today, first), to: addDays(today, final) })
			.map(({ date }) => date)
			.sort()
			.at(-1);
	const since = last ?? user.createdAt?.slice(0, 10);
	const months = Math.floor(daysBetween(since, today) / MONTH);
	const [reason, when] =
		[
			['change', changeBetween(1 - WEEK, WEEK)],
			['settled', changeBetween(-6 * WEEK, -4 * WEEK)],
			['monthly', months > 0 && addDays(since, months * MONTH)],
		].find(([, date]) => date) ?? [];
	return reason && { reason, occasion: `${reason} ${when}` };
}
