import { addDays, isDate, rangeEnding } from '../dates.js';
import { POOR, ratingOn, readDays } from '../diary/days.js';
import { loggedAlsoAs } from '../diary/symptoms.js';
import { EPISODE_TYPES } from '../diary/vocabulary.js';
import { phraseFor } from '../patterns/phrases.js';
import { capitalised } from '../words.js';
import { calendarScore, evidenceFor } from './evidence.js';
import { phasesIn } from './phases.js';

/** How many days of check-ins `findCyclePatterns` reads. */
export const CYCLE_PATTERN_DAYS = 365;

const MOST_SHOWN = 5;

// A score must reach √(bar + 2 ln m), where m pairs of an item and a phase were looked at. See docs/patterns.md.
const GRADES = [
	{ strength: 'steady', cycles: 3, bar: 5.5 },
	{ strength: 'early', cycles: 2, bar: 1.5 },
];
const LEAST = GRADES.at(-1);

// More than a symptom of working days can reach by falling in step with a 28-day cycle.
const TIMES_AS_OFTEN = 1.6;

// The days on each side of a phase that its picture shows.
const PICTURE_MARGIN_DAYS = 7;

const PRESCRIPTION_ADVICE = 'Keep to your prescription, and tell your prescriber';

const isPoor = (rating) => (rating ? rating <= POOR : null);

/** Whether an item came on a day, or null when that is not recorded. A symptom counts at any severity. */
function answerOn(day, item) {
	if (item.id === 'roughNight') return isPoor(day.checkIn?.sleepQuality);
	if (item.id === 'lowMood') return isPoor(day.checkIn?.mood);
	const rating = ratingOn(day, item);
	return rating === null ? null : rating > 0;
}

/**
 * An item's answer on each day. Period apps record a symptom only when it came, so until her diary first says no to
 * one, an entry that falls between two of its days is a day without it.
 */
function answersFor(item, days) {
	const answers = days.map((day) => answerOn(day, item));
	const lastYes = answers.lastIndexOf(true, answers.indexOf(false));
	for (let index = answers.indexOf(true); index < lastYes; index++)
		if (days[index].checkIn && item.name !== undefined) answers[index] ??= false;
	return answers;
}

/** What she can feel, each with the indexes of the days on which it `came`. */
function itemsIn(days, symptomDefs = []) {
	const symptoms = symptomDefs
		.filter(({ deleted }) => !deleted)
		.map(({ id, name }) => ({ id, name, thing: loggedAlsoAs({ id, name }) }));
	const felt = [
		{ id: 'roughNight' },
		{ id: 'lowMood' },
		...symptoms.filter(({ thing }) => thing !== 'period'),
	];
	const items = felt.map(({ id, name, thing = id }) => ({ id, name, thing, came: [] }));
	const [roughNight, lowMood] = items;
	const byId = new Map(items.map((item) => [item.id, item]));
	for (let index = 0; index < days.length; index++) {
		const { checkIn } = days[index];
		if (!checkIn) continue;
		if (isPoor(checkIn.sleepQuality)) roughNight.came.push(index);
		if (isPoor(checkIn.mood)) lowMood.came.push(index);
		const symptoms = checkIn.symptoms ?? [];
		for (let each = 0; each < symptoms.length; each++) byId.get(symptoms[each].symptomId)?.came.push(index);
	}
	return items.filter(({ came }) => came.length >= LEAST.cycles);
}

/** An item's link with a phase, or null when it is not even an early sign. */
function linkOf(item, phase, days, pairCount) {
	const needed = ({ bar }) => Math.sqrt(bar + 2 * Math.log(pairCount));
	const byCalendar = calendarScore(phase.cycles, item.came);
	if (byCalendar < needed(LEAST)) return null;

	const evidence = evidenceFor(phase.cycles, answersFor(item, days));
	const { score, total, raised, inside, outside } = evidence;
	if (inside.support * outside.total < TIMES_AS_OFTEN * outside.support * inside.total) return null;
	const grade = GRADES.find(
		(each) => raised >= Math.max(each.cycles, (2 * total) / 3) && Math.min(score, byCalendar) >= needed(each),
	);
	return grade ? { item, phase, evidence, strength: grade.strength } : null;
}

function wordsFor(item, { name, noun, cycles }, { support, total, inside, outside }, days) {
	const subject = capitalised(phraseFor(item));
	const source = Object.hasOwn(EPISODE_TYPES, item.thing)
		? '. From your check-ins, without logged episodes'
		: '';
	const otherDays = `${outside.support} of ${outside.total} other days`;
	// A course that begins today is not missing.
	const isJustBegun = cycles.at(-1).first === days.length - 1 && !days.at(-1).checkIn;
	const unknown = cycles.length - total - isJustBegun;
	const leftOut = unknown > 0 ? `. Not recorded for ${unknown} more` : '';
	if (name === 'progestogen') {
		const finding = `${subject} came on ${inside.support} of your ${inside.total} progestogen days, and ${otherDays}`;
		const detail = `Seen in ${support} of ${total} ${noun}${leftOut}${source}`;
		return { finding, advice: PRESCRIPTION_ADVICE, sentence: `${finding}. ${PRESCRIPTION_ADVICE}`, detail };
	}
	const when = name === 'before' ? 'in the five days before' : 'around the start of';
	const finding = `${subject} came ${when} ${support} of your ${total} ${noun}`;
	const detail = `Seen on ${inside.support} of those ${inside.total} days, and ${otherDays}${leftOut && `${leftOut} of your ${noun}`}${source}`;
	return { finding, advice: null, sentence: finding, detail };
}

// Phases overlap, so each item keeps one. Progestogen days come first, since their advice must not be lost.
const PHASE_HEAD_START = { progestogen: 100, before: 0.5, around: 0 };
const isSteady = ({ strength }) => strength === 'steady';
const claimOf = ({ phase, evidence }) => evidence.score + PHASE_HEAD_START[phase.name];

function readYear({ checkIns, user, treatments, today }) {
	if (!isDate(today)) throw new RangeError('Today must be a real date, written YYYY-MM-DD.');
	const range = rangeEnding(today, CYCLE_PATTERN_DAYS);
	const days = readDays({ checkIns }, range);
	const inRange = days.map(({ checkIn }) => checkIn).filter(Boolean);
	return { range, days, phases: phasesIn({ checkIns: inRange, user, treatments, today }, range) };
}

/**
 * What came before or around her periods, or on the progestogen days of sequential HRT, in the last year. Best first.
 * `sentence` is `finding` with any `advice`. It came in `support` of `total` cycles.
 * @returns {{ id, kind: 'cycle', phase, itemId, strength, sentence, finding, advice, detail, support, total }[]}
 */
export function findCyclePatterns(diary) {
	const { days, phases } = readYear(diary);
	if (phases.length === 0) return [];
	const items = itemsIn(days, diary.symptomDefs);
	const links = phases
		.flatMap((phase) => items.map((item) => linkOf(item, phase, days, items.length * phases.length)))
		.filter(Boolean)
		.sort((a, b) => isSteady(b) - isSteady(a) || claimOf(b) - claimOf(a));
	return links
		.filter((link) => link === links.find(({ item }) => item.thing === link.item.thing))
		.slice(0, MOST_SHOWN)
		.map(({ item, phase, evidence, strength }) => ({
			id: `cycle:${phase.name}:${item.id}`,
			kind: 'cycle',
			phase: phase.name,
			itemId: item.id,
			strength,
			...wordsFor(item, phase, evidence, days),
			support: evidence.support,
			total: evidence.total,
		}));
}

/**
 * A pattern's cycles, newest first, lined up on the `date` of each one's first day of bleeding or of progestogen.
 * Each has true, false or null for a column's day. Columns `first` to `last` are the phase, and `anchor` is that date.
 * @returns {{ first: number, last: number, anchor: number, noun: string, rows: { date, answers }[] }}
 */
export function linedUpCycles(diary, { phase, itemId }) {
	const { range, days, phases } = readYear(diary);
	const { cycles = [], noun } = phases.find(({ name }) => name === phase) ?? {};
	const length = Math.max(0, ...cycles.map(({ first, last }) => last - first + 1));
	const [first, last] = [PICTURE_MARGIN_DAYS, PICTURE_MARGIN_DAYS + length - 1];
	const year = answersFor(diary.symptomDefs?.find(({ id }) => id === itemId) ?? { id: itemId }, days);
	const rows = cycles
		.map((cycle) => ({
			date: addDays(range.from, cycle.anchor),
			answers: Array.from(
				{ length: length + 2 * PICTURE_MARGIN_DAYS },
				(_, column) => year[cycle.first - first + column] ?? null,
			),
		}))
		.filter(({ answers }) => answers.slice(first, last + 1).some((answer) => answer !== null));
	return {
		first,
		last,
		anchor: first + (cycles[0]?.anchor - cycles[0]?.first || 0),
		noun,
		rows: rows.reverse(),
	};
}
