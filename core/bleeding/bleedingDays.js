// Each day of bleeding, judged against what was true on that day. Another day can only ever count against it.
import { byDate, dayNumber } from '../dates.js';
import { datedFacts } from './datedFacts.js';
import { medicineFacts } from './medicineFacts.js';

export const LONGEST_EXPECTED_DAYS = 7;

// A bleed starts anew after this many logged days without any or, where days are unlogged, after this gap.
const DRY_DAYS = 3;
const LONGEST_GAP_DAYS = 7;

// Within a bleed, a longer unlogged gap is not taken for bleeding when its length is judged.
const LONGEST_UNBROKEN_GAP_DAYS = 5;

// Cyclical therapy brings one bleed a month. Within these days of it, another is not expected, or is between two.
const TOO_SOON_DAYS = 13;
const BETWEEN_BLEEDS_DAYS = 18;

export const isSpotting = ({ flow }) => flow === 'spotting';

/** The first days of periods that she gave from memory, oldest first. */
export const rememberedPeriods = ({ lastPeriodDate, pastPeriods }) =>
	[...new Set([lastPeriodDate, ...(pastPeriods ?? [])])].filter(Boolean).sort();

/** The check-ins that say yes or no to bleeding, oldest first. */
export const bleedingAnswers = (checkIns) =>
	checkIns.filter(({ deleted, period }) => !deleted && typeof period === 'boolean').sort(byDate);

/** Days share a `bleed` number, and a `run` with the days that they are unbroken from. */
function numberedDays(checkIns, user) {
	const remembered = rememberedPeriods(user).map((date) => ({ date, period: true, isRemembered: true }));
	const days = [];
	let dryDays = 0;
	for (const answer of bleedingAnswers([...checkIns, ...remembered])) {
		if (!answer.period) {
			dryDays += 1;
			continue;
		}
		const { date, flow = null, bleedExpected, isRemembered = false } = answer;
		const previous = days.at(-1);
		if (previous?.date === date) continue;
		const number = dayNumber(date);
		const gap = previous && dryDays < DRY_DAYS ? number - previous.number : Infinity;
		const bleed = gap <= LONGEST_GAP_DAYS ? previous.bleed : number;
		const run = gap <= LONGEST_UNBROKEN_GAP_DAYS ? previous.run : { first: number };
		run.length = number - run.first + 1;
		days.push({ date, number, flow, isMarked: Boolean(bleedExpected), isRemembered, bleed, run });
		dryDays = 0;
	}
	return days;
}

/** Whether her own "expected" mark is heeded on a day: only where nothing else that she has said rules it out. */
const isMarkHeeded = ({ isPlanKnown, hasNoCyclicalHrt, isOnTamoxifen, isAfterHysterectomy }) =>
	!isPlanKnown && !hasNoCyclicalHrt && !isOnTamoxifen && !isAfterHysterectomy;

const isPlanned = (day) =>
	day.isBleedDue ? !day.isOnTamoxifen && !day.isAfterHysterectomy : day.isMarked && isMarkHeeded(day);

const isApart = (earlier, later, most) =>
	later.number - earlier.number >= LONGEST_EXPECTED_DAYS && later.number - earlier.number <= most;

function kindOf(day, planned) {
	if (day.isAfterHysterectomy) return 'bleed';
	if (isPlanned(day)) {
		const isExtra =
			day.run.length > LONGEST_EXPECTED_DAYS || planned.some((other) => isApart(other, day, TOO_SOON_DAYS));
		return isExtra ? 'unscheduled' : 'withdrawal';
	}
	if (day.isPlanKnown || planned.some((other) => isApart(other, day, BETWEEN_BLEEDS_DAYS)))
		return 'unscheduled';
	const isOnCyclicalTherapy = day.hrt === 'sequential' || planned.some(({ bleed }) => bleed === day.bleed);
	return day.hadPeriods && !isOnCyclicalTherapy ? 'period' : 'bleed';
}

/**
 * Every day of bleeding, oldest first, with its `datedFacts`, its `medicineFacts` and its `kind`. Only a `withdrawal`
 * bleed is expected. A plain `bleed` is one that cannot be called any of the others.
 * @returns {{ date, flow, isMarked, isRemembered, kind: 'period' | 'withdrawal' | 'unscheduled' | 'bleed' }[]}
 */
export function bleedingDays({ checkIns = [], treatments = [], user = {}, today }) {
	const days = numberedDays(checkIns, user);
	if (days.length === 0) return days;
	const factsOn = datedFacts(user, today);
	const medicinesOn = medicineFacts(treatments, { from: days[0].date, to: days.at(-1).date });
	for (const day of days) Object.assign(day, factsOn(day.date), medicinesOn(day.date));
	const planned = days.filter(isPlanned);
	for (const day of days) day.kind = kindOf(day, planned);
	return days;
}

/**
 * What the check-in should do about bleeding on a date: `ask` whether it was expected, say that it is `due` or
 * `notDue` on her HRT, that `none` of her treatments brings one, or nothing.
 * @returns {'ask' | 'due' | 'notDue' | 'none' | null}
 */
export function bleedPlanOn({ treatments = [], user = {}, today }, date) {
	const facts = {
		...datedFacts(user, today)(date),
		...medicineFacts(treatments, { from: date, to: date })(date),
	};
	if (isPlanned(facts)) return 'due';
	if (isMarkHeeded(facts)) return 'ask';
	if (facts.isPlanKnown) return facts.isBleedDue ? null : 'notDue';
	return facts.hadPeriods || facts.isOnTamoxifen || facts.isAfterHysterectomy ? null : 'none';
}
