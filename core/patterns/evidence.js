import { addDays } from '../dates.js';
import { SEVERITIES } from '../diary/vocabulary.js';
import { capitalised, counted } from '../words.js';
import { amountSeries, laggedSeries, presenceSeries } from './amounts/series.js';
import { EPISODE_NOUNS } from './episodeWords.js';
import { findingOf, findingsAmong, referenceTo } from './findings.js';
import { patternOf } from './findPatterns.js';
import { warningsAmong } from './headsUp.js';
import { isOfNight, itemsIn, itemWithId } from './items.js';
import { occasionOf, phraseFor } from './phrases.js';

// By the kind of B: what its amounts are called, and one day's amount in words.
const MEASURES = {
	symptom: { name: ({ name }) => name, inWords: (severity) => SEVERITIES[severity] ?? 'None' },
	episodes: {
		name: ({ id }) => capitalised(EPISODE_NOUNS[id][1]),
		inWords: (count, { id }) => counted(count, ...EPISODE_NOUNS[id]),
	},
	hours: { name: () => 'Hours of sleep', inWords: (hours) => counted(hours, 'hour') },
	wakings: { name: () => 'Times woken', inWords: (count) => `Woke ${counted(count, 'time')}` },
};

function amountEvidence({ sides }, { b, label, countedDays: days }) {
	const { name, inWords } = MEASURES[b.kind];
	return {
		outcomeName: name(b),
		sides,
		groups: [{ title: label, days: days.map((day) => ({ ...day, inWords: inWords(day.amount, b) })) }],
	};
}

function patternEvidence({ support, total, comparison }, { a, b, lag, countedDays: days }) {
	const [first, second] = [capitalised(occasionOf(a)), occasionOf(b)];
	const sideOf = (side) => ({
		days: side.total,
		amount: side.support / side.total,
		figure: `${side.support} of ${side.total}`,
	});
	return {
		outcomeName: capitalised(phraseFor(b)),
		sides: [{ support, total }, comparison].filter(Boolean).map(sideOf),
		groups: [
			{
				title: lag ? `${first}, then ${second}` : `${first} with ${second}`,
				days: days.filter(({ amount }) => amount > 0),
			},
			{
				title: `${first} without ${second}${lag ? ' after' : ''}`,
				days: days.filter(({ amount }) => amount === 0),
			},
		],
		otherwise:
			comparison &&
			`${lag ? 'After' : 'On'} days without ${occasionOf(a)}, you logged ${second} ${comparison.support} of ${counted(comparison.total, 'time')}.`,
	};
}

/** A heads-up's pattern need not be among the five that are shown. */
function findingAt(period, reference) {
	const isIt = (found) => referenceTo(found) === reference;
	const shown = findingsAmong(period).find(isIt);
	const warning = shown ? undefined : warningsAmong(period).find(isIt);
	return warning ? findingOf(patternOf(warning.pair, period), period) : shown;
}

/**
 * What lies behind a pattern or an amount, or null once it no longer holds.
 *
 * - `sides`: the days with or after A, which `label` names, and then the others, as `{ days, amount, figure }`.
 * - `days`: each day of the window, as B's `outcomeDate` and `amount`, and A's `date` and whether it `hasA`.
 * - `groups`: the days with A that were counted, newest first, under a `title`.
 */
export function evidenceFor(diary, window, reference) {
	const period = itemsIn(diary, window);
	const finding = findingAt(period, reference);
	if (!finding) return null;

	const [a, b] = [itemWithId(period, finding.aId), itemWithId(period, finding.bId)];
	const isAmount = finding.kind === 'amount';
	const lag = isAmount ? finding.lag : Number(finding.kind === 'follows');
	const withA = laggedSeries(a, lag, window);
	const days = (isAmount ? amountSeries(b, window) : presenceSeries(b, window)).map((amount, day) => {
		const outcomeDate = addDays(diary.today, day + 1 - window);
		return { date: addDays(outcomeDate, -lag), outcomeDate, amount, hasA: withA[day] === 1 };
	});
	const sameDate = isAmount && isOfNight(b) ? 'Before' : 'With';
	const label = `${lag ? 'After' : sameDate} ${occasionOf(a)}`;
	const parts = {
		a,
		b,
		lag,
		label,
		countedDays: days.filter(({ hasA, amount }) => hasA && amount !== null).reverse(),
	};
	return { finding, a, b, label, days, ...(isAmount ? amountEvidence : patternEvidence)(finding, parts) };
}
