// Her cycles in plain words. It never names a stage: the same changes come at other ages too. See docs/bleeding.md.
import { bleedingAnswers } from '../bleeding/bleedingDays.js';
import { endsCycle, lastBleedAmong, YEAR_DAYS } from '../bleeding/bleeds.js';
import { havePeriodsEnded } from '../bleeding/datedFacts.js';
import { addDays, daysBetween } from '../dates.js';
import { whatAltersCycles } from './alteredCycles.js';
import { nextPeriodRange } from './nextPeriod.js';

const MOST_CYCLES = 12;
const CYCLES_TO_DESCRIBE = 3;
const WEEK = 7;
const WITHIN_CYCLES = 10;
const LONG_GAP_DAYS = 60;
const DRIFT = { cycles: 3, days: 3 };

// So many unlogged days in a row could hide a period.
const HIDING_DAYS = 3;

const GUIDANCE = {
	under40:
		'Under 40, guidance says to see a doctor if periods become irregular or stop. Blood tests can help to find out why.',
	to45: 'From 40 to 45, guidance says that a doctor may offer a blood test if cycles change and there are symptoms. Cycles can change for many reasons.',
	over45:
		'Over 45, guidance says that doctors go by symptoms and changes in periods, and usually need no blood test. These dates are worth taking along.',
};

/** Only her year of birth is known, so at a boundary she gets the more careful advice of the younger age. */
function guidanceFor(birthYear, today) {
	const age = Number(today.slice(0, 4)) - birthYear - 1;
	return age < 40 ? GUIDANCE.under40 : age <= 45 ? GUIDANCE.to45 : GUIDANCE.over45;
}

function couldHidePeriod({ from, to }, answers) {
	const dates = [from, ...answers.map(({ date }) => date).filter((date) => date > from && date < to), to];
	return dates.some((date, index) => index > 0 && daysBetween(dates[index - 1], date) > HIDING_DAYS);
}

/** One odd cycle differs from both of its neighbours, so it takes two pairs that share no cycle. */
function variesOften(cycles) {
	const jumps = cycles.flatMap((cycle, index) => {
		const previous = cycles[index - 1];
		return previous?.to === cycle.from && Math.abs(cycle.length - previous.length) >= WEEK ? index : [];
	});
	return jumps.some((first) => jumps.some((later) => later - first >= 2 && later - first <= WITHIN_CYCLES));
}

function changeIn(cycles, lengths) {
	if (variesOften(cycles)) return 'More than once, they changed by a week or more from one to the next.';
	const [earlier, latest] = [lengths.slice(0, -DRIFT.cycles), lengths.slice(-DRIFT.cycles)];
	if (earlier.length >= DRIFT.cycles) {
		const usual = [...earlier].sort((a, b) => a - b)[Math.floor(earlier.length / 2)];
		if (Math.max(...latest) <= usual - DRIFT.days)
			return 'The last three were shorter than most before them.';
		if (Math.min(...latest) >= usual + DRIFT.days) return 'The last three were longer than most before them.';
	}
	return Math.max(...lengths) - Math.min(...lengths) < WEEK
		? 'They have stayed much the same.'
		: 'They show no lasting change so far.';
}

function describe(all) {
	const cycles = all.filter(({ isUnsure }) => !isUnsure);
	const lengths = cycles.map(({ length }) => length);
	if (lengths.length === 0) return [];
	const [shortest, longest] = [Math.min(...lengths), Math.max(...lengths)];
	const span = shortest === longest ? shortest : `${shortest} to ${longest}`;
	const facts = `${lengths.length > 1 ? `${lengths.length} recent cycles` : 'One recent cycle'} lasted ${span} days.`;
	if (longest >= LONG_GAP_DAYS) {
		const count = lengths.filter((length) => length >= LONG_GAP_DAYS).length;
		const times = ['Once', 'Twice'][count - 1] ?? `${count} times`;
		return [facts, `${times}, two months or more passed between periods.`];
	}
	if (cycles.length < all.length && !variesOften(cycles)) return [facts, 'A longer gap is not counted yet.'];
	return [
		facts,
		lengths.length < CYCLES_TO_DESCRIBE
			? 'It takes a few more to see any change.'
			: changeIn(cycles, lengths),
	];
}

/**
 * Her cycles of the last year, from `bleedsIn(diary)`. A gap of 60 days or more that could hide an unlogged period is
 * `isUnsure`, and is left out of the `sentences` until its first date is in `confirmedGaps`. `guidance` is null until
 * she has given her year of birth, and with `alteredBy`.
 * @returns {{ cycles: { from, to, length, isUnsure }[], sentences: string[], guidance, alteredBy, nextPeriod }}
 */
export function whatCyclesShow(diary, bleeds, confirmedGaps = []) {
	const { checkIns = [], user = {}, today } = diary;
	const cycles = bleeds
		.filter((bleed) => endsCycle(bleed) && daysBetween(bleed.firstDay, today) < YEAR_DAYS)
		.slice(-MOST_CYCLES)
		.map(({ firstDay, gap }) => {
			const cycle = { from: addDays(firstDay, -gap), to: firstDay, length: gap };
			const isInDoubt = gap >= LONG_GAP_DAYS && !confirmedGaps.includes(cycle.from);
			return { ...cycle, isUnsure: isInDoubt && couldHidePeriod(cycle, bleedingAnswers(checkIns)) };
		});
	const alteredBy = whatAltersCycles(diary);
	const isCycling =
		!alteredBy && !havePeriodsEnded(user) && lastBleedAmong(bleeds)?.firstDay === cycles.at(-1)?.to;
	return {
		cycles,
		sentences: describe(cycles),
		guidance: !alteredBy && user.birthYear ? guidanceFor(user.birthYear, today) : null,
		alteredBy,
		nextPeriod: isCycling ? nextPeriodRange(cycles, today) : null,
	};
}
