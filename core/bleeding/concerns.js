import { daysBetween, isDate, rangeEnding } from '../dates.js';
import { bleedingAnswers, bleedingDays, isSpotting, LONGEST_EXPECTED_DAYS } from './bleedingDays.js';
import { YEAR_DAYS } from './bleeds.js';

export const CONCERN_DAYS = 180;

/** How many days of check-ins `bleedingConcerns` needs. More do no harm. */
export const BLEEDING_HISTORY_DAYS = 2 * YEAR_DAYS;

// Heavy flow has repeated on so many days, or on two that are far enough apart to be two bleeds.
const HEAVY = { withinDays: 90, days: 3, daysApart: 4 };
const FOUR_WEEKS = 28;

const isHeavy = ({ flow }) => flow === 'heavy';

const isOnHormones = ({ hrt, kind }) => Boolean(hrt) || kind === 'withdrawal' || kind === 'unscheduled';

function concern(kind, days, finding, level = 'book') {
	if (days.length === 0) return null;
	const last = days.at(-1);
	return {
		kind,
		level,
		finding,
		date: days.find(({ run }) => run === last.run).date,
		lastDate: last.date,
		days: days.map(({ date, flow }) => ({ date, flow })),
	};
}

/** Why a day should not have had bleeding, if it should not. Oestrogen alone never explains any. */
function reasonAgainst(day) {
	const { kind, hrt, isAfterMenopause, hasNoLastPeriod } = day;
	if (day.isAfterHysterectomy || (day.mayFollowHysterectomy && !day.isRemembered))
		return 'after_hysterectomy';
	if (kind === 'withdrawal') return null;
	if (!isAfterMenopause && !hasNoLastPeriod) return kind === 'unscheduled' ? 'on_hrt' : null;
	if (hrt && hrt !== 'oestrogenOnly') return 'on_hrt';
	return isAfterMenopause ? 'after_menopause' : 'after_periods_stopped';
}

function onHrt(days, prolongedDays) {
	const isCommon = days.every(
		(day) => day.hrt && day.isSettling && !isHeavy(day) && !prolongedDays.includes(day),
	);
	const what = days.every(isSpotting) ? 'spotting' : 'bleeding';
	const name = days.at(-1)?.kind === 'unscheduled' ? `Unscheduled ${what} on HRT` : 'Bleeding on HRT';
	const finding = days.at(-1)?.isAfterMenopause ? `${name}, after menopause` : name;
	return concern('on_hrt', days, finding, isCommon ? 'mention' : 'book');
}

/**
 * The first bleeding after a year with no period, and all since. Spotting does not end such a year. Half of all days
 * are due on sequential HRT, so her schedule alone does not explain a bleed after a logged year without any.
 */
function afterTwelveMonths(allDays, checkIns, from) {
	const loggedFrom = bleedingAnswers(checkIns)[0]?.date;
	let since = [loggedFrom, allDays[0].date].filter(Boolean).sort()[0];
	const isLateOnSchedule = ({ date, isBleedDue, isSettling }) =>
		isBleedDue && !isSettling && daysBetween(loggedFrom, date) >= YEAR_DAYS;
	const counts = (day) =>
		!day.isAfterHysterectomy &&
		(isLateOnSchedule(day) || (day.kind !== 'withdrawal' && !day.isAfterMenopause && !day.hasNoLastPeriod));
	for (const [index, day] of allDays.entries()) {
		if (day.date >= from && daysBetween(since, day.date) >= YEAR_DAYS && counts(day)) {
			const days = allDays.slice(index).filter(counts);
			const hadSpotting = index > 0 && daysBetween(allDays[index - 1].date, day.date) < YEAR_DAYS;
			const name = days.at(-1).run === day.run ? 'Bleeding' : 'Repeated bleeding';
			return concern(
				'after_12_months',
				days,
				`${name} after 12 months with ${hadSpotting ? 'no period' : 'none'} logged`,
			);
		}
		if (!isSpotting(day)) since = day.date;
	}
	return null;
}

function heavyFlow(recent, today) {
	const { from } = rangeEnding(today, HEAVY.withinDays);
	const days = recent.filter((day) => isHeavy(day) && day.date >= from);
	if (days.length >= HEAVY.days || days.at(-1)?.number - days[0]?.number >= HEAVY.daysApart)
		return concern(
			'repeated_heavy',
			days,
			`Heavy flow on ${days.length} of the last ${HEAVY.withinDays} days`,
		);
	return concern('heavy_on_hrt', days.filter(isOnHormones), 'Heavy flow on HRT');
}

const daysInFourWeeksTo = (days, index) =>
	days
		.slice(Math.max(0, index + 1 - FOUR_WEEKS), index + 1)
		.filter(({ number }) => number > days[index].number - FOUR_WEEKS).length;

/** The days of bleeding that went on too long: on most days of four weeks or, on HRT, for over a week. */
function prolonged(allDays, from) {
	let most = 0;
	const days = allDays.filter((day, index) => {
		if (day.date < from) return false;
		const count = daysInFourWeeksTo(allDays, index);
		most = Math.max(most, count);
		return count > FOUR_WEEKS / 2 || (isOnHormones(day) && day.run.length > LONGEST_EXPECTED_DAYS);
	});
	const runs = new Set(days.map(({ run }) => run));
	return {
		days: allDays.filter(({ date, run }) => date >= from && runs.has(run)),
		finding:
			most > FOUR_WEEKS / 2
				? `Bleeding on ${most} days in four weeks`
				: 'A bleed of more than seven days on HRT',
	};
}

/**
 * The bleeding of the last 180 days that a doctor should hear about, gravest first. `finding` suits her and her doctor
 * alike, and `date` to `lastDate` is when it last happened. `level` is `mention` only for light bleeding while HRT
 * settles. docs/bleeding.md lists the kinds.
 * @returns {{ kind: string, level: 'book' | 'mention', finding, date, lastDate, days: { date, flow }[] }[]}
 */
export function bleedingConcerns(diary) {
	const { checkIns = [], today } = diary;
	if (!isDate(today)) throw new RangeError('Today must be a real date, written YYYY-MM-DD.');
	const { from } = rangeEnding(today, CONCERN_DAYS);
	const allDays = bleedingDays(diary);
	const recent = allDays.filter(({ date }) => date >= from);
	if (recent.length === 0) return [];

	const against = (reason) => recent.filter((day) => reasonAgainst(day) === reason);
	const because = (reason, finding) => concern(reason, against(reason), finding);
	const long = prolonged(allDays, from);
	return [
		because('after_menopause', 'Bleeding logged after menopause'),
		because(
			'after_hysterectomy',
			recent.at(-1).isAfterHysterectomy
				? 'Bleeding logged after a hysterectomy'
				: 'Bleeding that may have followed a hysterectomy',
		),
		because('after_periods_stopped', 'Bleeding logged after periods had stopped'),
		afterTwelveMonths(allDays, checkIns, from),
		concern(
			'on_tamoxifen',
			recent.filter(({ isOnTamoxifen }) => isOnTamoxifen),
			'Bleeding during or after tamoxifen',
		),
		onHrt(against('on_hrt'), long.days),
		heavyFlow(recent, today),
		concern('prolonged', long.days, long.finding),
	].filter(Boolean);
}

/**
 * What she has seen when she puts concerns away. Any more bleeding is news, and brings them back.
 * Bleeding that is only to be mentioned is news once a week.
 */
export const sightingsOf = (concerns) => [
	...new Set(
		concerns.flatMap(({ kind, level, days }) =>
			days.map(({ date, flow }) =>
				level === 'book'
					? `${kind} ${date} ${flow}`
					: `${kind} ${days[0].date} week ${Math.floor(daysBetween(days[0].date, date) / 7)}`,
			),
		),
	),
];
