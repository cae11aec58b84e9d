import { daysBetween } from '../dates.js';
import {
	clearChanges,
	clearestEachWay,
	DAYS_TO_COMPARE,
	levelThatMovedMost,
	symptomPairs,
	unsureChanges,
} from '../patterns/changes.js';
import { figuresFor } from '../patterns/figures.js';
import { cautionFor, DAYS_TO_SEE_CHANGE, DAYS_TO_SEE_NONE } from '../treatments/compare.js';
import { rounded } from './trends.js';

const MOST_CHANGES = 3;
const CHECK_INS_FOR_THIRDS = 60;

const lengthOf = ({ span }) => daysBetween(span.from, span.to) + 1;

const sideOf = ({ days, knownDays, mean }) => ({ days, knownDays, mean: rounded(mean) });

const stored = ({ before, after }) => ({
	id: after.id,
	kind: after.kind,
	name: after.name,
	before: sideOf(before),
	after: sideOf(after),
});

/** The symptoms that she came about, on both sides, so that a doctor can judge what no test could. */
const concernsOnBothSides = (earlier, later, concernIds) =>
	symptomPairs(earlier, later)
		.filter((pair) => concernIds.includes(pair[0].id) && pair.every(({ knownDays }) => knownDays > 0))
		.map(levelThatMovedMost)
		.map(([before, after]) => stored({ before, after }));

/** Her first check-ins against her last, within the regimen that has most, so that neither end straddles a change. */
function twoEnds(diary, checkIns, regimens) {
	const [logged] = regimens
		.map(({ from, to }) => checkIns.filter(({ date }) => date >= from && date <= to))
		.sort((a, b) => b.length - a.length);
	const each = Math.floor(logged.length / (logged.length >= CHECK_INS_FOR_THIRDS ? 3 : 2));
	if (each < DAYS_TO_COMPARE) return [];
	return [logged.slice(0, each), logged.slice(-each)]
		.map((end) => ({ from: end[0].date, to: end.at(-1).date }))
		.map((span) => ({ span, figures: figuresFor(diary, span) }));
}

/**
 * What changed at her latest change of treatment that has enough days on each side, which is then its `turn`.
 * Without one, it is what changed over the range. `stillHard` is what weighs on at least half of the later days.
 * With no clear change, `unsure` is one that could be a spell, and `concerns` has the bare figures. Rows that she has `leftOut` are not spoken of.
 */
export function comparisonOf(diary, checkIns, { regimens, concernIds, leftOut }) {
	const comparable = regimens.filter(
		(regimen) => regimen.figures.checkInCount >= DAYS_TO_COMPARE && lengthOf(regimen) >= DAYS_TO_SEE_CHANGE,
	);
	const [earlier, later] = comparable.length > 1 ? comparable.slice(-2) : twoEnds(diary, checkIns, regimens);
	if (!later) return null;

	const concernFirst = (list) =>
		list
			.filter(({ id }) => !leftOut.includes(id))
			.sort((a, b) => concernIds.includes(b.id) - concernIds.includes(a.id));
	const caution = later.changes ? cautionFor({ before: earlier.span, since: later.span }) : 1;
	const changesBy = (test) => concernFirst(test(earlier.figures, later.figures, { caution }));
	const clear = changesBy(clearChanges);
	const [hard] = concernFirst(
		later.figures.symptoms
			.filter(
				({ strong, lacksNoes }) => !lacksNoes && strong.mean >= 0.5 && strong.knownDays >= DAYS_TO_COMPARE,
			)
			.sort((a, b) => b.ratings.mean - a.ratings.mean),
	);
	return {
		earlier: earlier.span,
		later: later.span,
		turn: later.changes
			? { date: later.from, changes: later.changes, isEarly: lengthOf(later) < DAYS_TO_SEE_NONE }
			: null,
		changes: clearestEachWay(clear, MOST_CHANGES).map(stored),
		...(clear.length === 0 && {
			unsure: changesBy(unsureChanges).map(stored)[0] ?? null,
			concerns: concernsOnBothSides(earlier.figures, later.figures, concernIds),
		}),
		stillHard: hard ? { name: hard.name, ...sideOf(hard.strong) } : null,
	};
}
