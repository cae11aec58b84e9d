import { daysBetween } from '../dates.js';

// Bleeding starts anew after this many logged days without any or, where days are unlogged, after this gap.
const DRY_DAYS = 3;
const LONGEST_GAP_DAYS = 7;

/** The check-ins that say yes or no to bleeding, oldest first. */
export const bleedingAnswers = (checkIns) =>
	checkIns
		.filter(({ deleted, period }) => !deleted && typeof period === 'boolean')
		.sort((a, b) => (a.date < b.date ? -1 : 1));

function bleedOf(days) {
	const logged = days.filter(({ isRemembered }) => !isRemembered);
	return {
		start: days[0].date,
		end: days.at(-1).date,
		periodStart: days.find(({ flow }) => flow !== 'spotting')?.date ?? null,
		loggedDays: logged.length,
		heavyDates: logged.filter(({ flow }) => flow === 'heavy').map(({ date }) => date),
		isExpected: logged.some(({ bleedExpected }) => bleedExpected),
	};
}

/**
 * Each stretch of bleeding, oldest first. One that is only spotting has no `periodStart`.
 * `lastPeriodDate`, which she gave from memory, counts as a day of bleeding but not as a logged one.
 * @returns {{ start, end, periodStart, loggedDays, heavyDates, isExpected }[]}
 */
export function bleedsIn(checkIns, lastPeriodDate) {
	const remembered = lastPeriodDate ? [{ date: lastPeriodDate, period: true, isRemembered: true }] : [];
	const stretches = [];
	let dryDays = DRY_DAYS;
	for (const day of bleedingAnswers([...checkIns, ...remembered])) {
		if (!day.period) {
			dryDays += 1;
			continue;
		}
		const continues =
			dryDays < DRY_DAYS && daysBetween(stretches.at(-1).at(-1).date, day.date) <= LONGEST_GAP_DAYS;
		if (continues) stretches.at(-1).push(day);
		else stretches.push([day]);
		dryDays = 0;
	}
	return stretches.map(bleedOf);
}

/** The bleeds that were more than spotting. `cycleLength` is the days since the one before began, however many. */
export const periodsAmong = (bleeds) =>
	bleeds
		.filter(({ periodStart }) => periodStart)
		.map((period, index, periods) => ({
			...period,
			cycleLength: index > 0 ? daysBetween(periods[index - 1].periodStart, period.periodStart) : null,
		}));

/**
 * Bleeding within a range. Give it her earlier check-ins too, since her last period can lie before the range.
 * `cycleLengths` are the gaps between the periods that began in the range.
 */
export function bleedingFigures({ checkIns, user }, { from, to }) {
	const isInRange = (date) => date >= from && date <= to;
	const soFar = periodsAmong(bleedsIn(checkIns, user.lastPeriodDate)).filter(
		({ periodStart }) => periodStart <= to,
	);
	const periods = soFar.filter(({ periodStart }) => isInRange(periodStart));
	const lastPeriodStart = soFar.at(-1)?.periodStart ?? null;
	const days = bleedingAnswers(checkIns).filter(({ date, period }) => period && isInRange(date));
	return {
		periods,
		cycleLengths: periods.slice(1).map(({ cycleLength }) => cycleLength),
		lastPeriodStart,
		daysSinceLastPeriod: lastPeriodStart && daysBetween(lastPeriodStart, to),
		bleedingDays: days.length,
		heavyDays: days.filter(({ flow }) => flow === 'heavy').length,
	};
}
