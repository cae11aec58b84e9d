// A phase is the part of each cycle in which a symptom is looked for. Days are indexes into the days of a range.
import { bleedsIn } from '../bleeding/bleeds.js';
import { daysBetween } from '../dates.js';
import { progestogenCourses } from '../treatments/hormones.js';

// Offsets from the first day of bleeding: the usual windows for premenstrual symptoms, and for menstrual migraine.
const AROUND_BLEEDS = { before: { first: -5, last: -1 }, around: { first: -2, last: 2 } };

// Bleeds that start closer than this are not two cycles.
const SHORTEST_CYCLE = 12;

// How far from a phase its other days are taken, so that a long gap does not compare one season with another.
const REACH_DAYS = 18;

/** Gives each `{ anchor, first, last }` the days from `start` to `end`, which are nearer to it than to another. */
function withOwnDays(spans, dayCount) {
	const border = (earlier, later) => Math.floor((earlier.last + later.first) / 2);
	return spans
		.map((span, index) => ({
			...span,
			start: Math.max(0, span.first - REACH_DAYS, index > 0 ? border(spans[index - 1], span) + 1 : 0),
			end: Math.min(
				dayCount - 1,
				span.last + REACH_DAYS,
				spans[index + 1] ? border(span, spans[index + 1]) : Infinity,
			),
		}))
		.filter(({ first, last }) => last >= 0 && first < dayCount);
}

/**
 * The phases that her diary has in a range. Withdrawal bleeds count with periods, and then `noun` is "bleeds".
 * @returns {{ name: 'progestogen' | 'before' | 'around', noun, cycles: { anchor, first, last, start, end }[] }[]}
 */
export function phasesIn(diary, range) {
	const indexOf = (date) => daysBetween(range.from, date);
	const dayCount = indexOf(range.to) + 1;

	const bleeds = bleedsIn(diary).filter(
		({ kind, firstDay }) => (kind === 'period' || kind === 'withdrawal') && firstDay > range.from,
	);
	const noun = bleeds.every(({ kind }) => kind === 'period') ? 'periods' : 'bleeds';
	const anchors = bleeds
		.map(({ firstDay }) => indexOf(firstDay))
		.filter((anchor, index, all) => index === 0 || anchor - all[index - 1] >= SHORTEST_CYCLE);
	const aroundBleeds = Object.entries(AROUND_BLEEDS).map(([name, { first, last }]) => ({
		name,
		noun,
		spans: anchors.map((anchor) => ({ anchor, first: anchor + first, last: anchor + last })),
	}));

	const courses = progestogenCourses(diary.treatments ?? [], range)
		.map(({ from, to }) => ({ anchor: indexOf(from), first: indexOf(from), last: indexOf(to) }))
		.filter(({ first }, index, all) => index === 0 || first > all[index - 1].last);

	return [{ name: 'progestogen', noun: 'courses', spans: courses }, ...aroundBleeds]
		.map(({ spans, ...phase }) => ({ ...phase, cycles: withOwnDays(spans, dayCount) }))
		.filter(({ cycles }) => cycles.length >= 2);
}
