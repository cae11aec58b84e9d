// The report's bleeding: its figures, which are stored, and their words. A 1.0.0 report has only the first few figures.
import { bleedingAnswers, isSpotting } from '../bleeding/bleedingDays.js';
import { bleedsIn, lastBleedAmong, nameOfBleed, YEAR_DAYS } from '../bleeding/bleeds.js';
import { havePeriodsEnded } from '../bleeding/datedFacts.js';
import { daysBetween } from '../dates.js';
import { counted, listed } from '../words.js';

/** Bleeding within a range. Give it her earlier check-ins too, since a cycle can begin before the range. */
export function bleedingFigures(diary, { from, to }, allBleeds = bleedsIn(diary)) {
	const { checkIns = [], user } = diary;
	const isInRange = ({ date }) => date >= from && date <= to;
	const bleeds = allBleeds.filter(({ firstDay }) => firstDay <= to);
	const last = lastBleedAmong(bleeds);
	const days = bleeds.flatMap((bleed) => bleed.days).filter((day) => isInRange(day) && !day.isRemembered);
	const count = (holds) => days.filter(holds).length;
	const gapsOf = (wanted) =>
		bleeds
			.filter(({ kind, firstDay, gap }) => kind === wanted && firstDay >= from && gap && gap < YEAR_DAYS)
			.map(({ gap }) => gap);
	const spottingAlone = bleeds.filter(({ kind }) => kind === 'spotting').flatMap((bleed) => bleed.days);
	return {
		lastPeriodStart: last?.firstDay ?? null,
		isFromMemory: Boolean(last?.days.find(({ date }) => date === last.firstDay).isRemembered),
		havePeriodsEnded: havePeriodsEnded(user),
		cycleLengths: gapsOf('period'),
		bleedingDays: days.length,
		heavyDays: count(({ flow }) => flow === 'heavy'),
		expectedDays: count(({ isMarked }) => isMarked),
		knownDays: bleedingAnswers(checkIns).filter(isInRange).length,
		lastBleedKind: last?.kind ?? null,
		withdrawalGaps: gapsOf('withdrawal'),
		otherGaps: gapsOf('bleed'),
		scheduledDays: count(({ kind, isBleedDue }) => kind === 'withdrawal' && isBleedDue),
		unscheduledDays: count(({ kind }) => kind === 'unscheduled'),
		unscheduledSpottingDays: count((day) => day.kind === 'unscheduled' && isSpotting(day)),
		spottingDays: count((day) => day.kind !== 'unscheduled' && spottingAlone.includes(day)),
	};
}

/** Each day of a range: 0 for no bleeding logged, 1 for spotting, 3 for heavy flow and 2 for any other. */
export function flowByDay(bleeds, { from, to }) {
	const flows = new Array(daysBetween(from, to) + 1).fill(0);
	for (const { date, flow } of bleeds.flatMap(({ days }) => days))
		if (date >= from && date <= to) flows[daysBetween(from, date)] = { spotting: 1, heavy: 3 }[flow] ?? 2;
	return flows;
}

/** Each bleed's unscheduled days within a range, oldest first. */
export const unscheduledBleeds = (bleeds, { from, to }) =>
	bleeds
		.map(({ days }) => days.filter(({ kind, date }) => kind === 'unscheduled' && date >= from && date <= to))
		.filter((days) => days.length > 0)
		.map((days) => ({
			from: days[0].date,
			to: days.at(-1).date,
			flow: days.every(isSpotting) ? 'spotting' : (days.find(({ flow }) => flow === 'heavy')?.flow ?? null),
		}));

function daysWords({ bleedingDays, heavyDays, expectedDays, scheduledDays, knownDays }) {
	if (knownDays === 0) return 'Bleeding was not recorded in this range.';
	if (bleedingDays === 0) return 'No bleeding logged in this range.';
	const expected =
		(scheduledDays > 0 && `, ${scheduledDays} of scheduled withdrawal bleeding`) ||
		(expectedDays > 0 ? `, ${expectedDays} marked as expected on hormone therapy` : '');
	return `Bleeding on ${counted(bleedingDays, 'day')}, ${heavyDays || 'none'} marked heavy${expected}.`;
}

function unscheduledWords({ unscheduledDays: days, unscheduledSpottingDays: spotting }) {
	if (spotting === days) return `Unscheduled spotting on ${counted(days, 'day')}.`;
	return `Unscheduled bleeding on ${counted(days, 'day')}${spotting > 0 ? `, ${spotting} of them spotting` : ''}.`;
}

/** Days while they are easy to picture, then whole months, then whole years. */
function timeBetween(from, to) {
	const days = daysBetween(from, to);
	if (days <= 120) return counted(days, 'day');
	const [[fromYear, fromMonth, fromDay], [year, month, day]] = [from, to].map((date) => date.split('-'));
	const months = 12 * (year - fromYear) + (month - fromMonth) - (day < fromDay ? 1 : 0);
	return months < 24 ? `${months} months` : `${Math.floor(months / 12)} years`;
}

/** A 1.0.0 report does not say. Calling it a period would make bleeding after menopause sound ordinary. */
function kindOfLastBleed({ lastBleedKind, lastPeriodStart, isFromMemory, havePeriodsEnded }, unexpected) {
	const kind = lastBleedKind ?? (isFromMemory || !havePeriodsEnded ? 'period' : 'bleed');
	const isInDoubt = unexpected && !(isFromMemory && unexpected.date > lastPeriodStart);
	return kind === 'period' && isInDoubt ? 'bleed' : kind;
}

function lastBleedWords({ bleeding, kind, unexpected }, today, writeDate) {
	const { lastPeriodStart: date, isFromMemory } = bleeding;
	const name = nameOfBleed({ kind }).toLowerCase();
	const remark = isFromMemory
		? ' (from memory)'
		: kind === 'bleed' && unexpected?.date > date
			? ' other than spotting'
			: '';
	const when = date === today ? 'the day of this report' : `${timeBetween(date, today)} before this report`;
	return `Last ${name}${remark} ${writeDate(date)}, ${when}.`;
}

const gapsWords = (lengths = [], one, many) =>
	lengths.length > 0 && `${lengths.length > 1 ? `${many}, oldest first` : one}: ${listed(lengths)} days.`;

const betweenWords = (lengths, bleeds) =>
	gapsWords(lengths, `Gap between ${bleeds}`, `Gaps between ${bleeds}`);

export function bleedingLines({ bleeding, attention }, today, writeDate) {
	const { lastPeriodStart, lastBleedKind, cycleLengths, unscheduledDays, spottingDays } = bleeding;
	const unexpected = attention.find(({ kind }) => kind.startsWith('after_'));
	const kind = kindOfLastBleed(bleeding, unexpected);
	const facts = [
		bleeding.havePeriodsEnded && 'No longer has periods.',
		lastPeriodStart && lastBleedWords({ bleeding, kind, unexpected }, today, writeDate),
		daysWords(bleeding),
		unscheduledDays > 0 && unscheduledWords(bleeding),
		spottingDays > 0 && `Spotting alone on ${counted(spottingDays, 'day')}.`,
	];
	const gaps = [
		lastBleedKind || kind === 'period'
			? gapsWords(cycleLengths, 'Cycle length', 'Cycle lengths')
			: betweenWords(cycleLengths, 'bleeds'),
		betweenWords(bleeding.withdrawalGaps, 'withdrawal bleeds'),
		betweenWords(bleeding.otherGaps, 'bleeds'),
	];
	return [facts, gaps].map((parts) => ({ text: parts.filter(Boolean).join(' ') })).filter(({ text }) => text);
}
