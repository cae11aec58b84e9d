import { meanOf, toTenths } from '../../numbers.js';
import { capitalised, counted } from '../../words.js';
import { EPISODE_NOUNS } from '../episodeWords.js';
import { isOfNight } from '../items.js';
import { toHalves } from '../periodInWords.js';
import { occasionOf, spokenName } from '../phrases.js';

const LEVELS = { 1: '', 2: ' moderate or severe', 3: ' severe' };

/** Two means, in the first of some roundings that keeps them apart and makes neither of them nothing. */
function rounded(means, roundings) {
	const gap = Math.abs(means[0] - means[1]);
	const isFair = (shown) =>
		Math.abs(Math.abs(shown[0] - shown[1]) - gap) <= gap / 3 &&
		shown.every((amount, side) => amount > 0 || means[side] === 0);
	return roundings.map((round) => means.map(round)).find(isFair) ?? means.map(toTenths);
}

const outOf = ({ count, days }) => `${count || 'none'} of ${days}`;

/** A severity is told as days, by the level that differs most: any, moderate or severe. */
function severityInWords({ b, isHarder }, when, values) {
	const atLevel = (least) =>
		values.map((severities) => {
			const count = severities.filter((severity) => severity >= least).length;
			return { least, count, days: severities.length, amount: count / severities.length };
		});
	const gapOf = ([first, other]) => (isHarder ? 1 : -1) * (first.amount - other.amount);
	const sides = [1, 2, 3].map(atLevel).reduce((best, level) => (gapOf(level) > gapOf(best) ? level : best));
	const [first, other] = sides;
	const told = `${first.least > 1 ? 'rated' : 'logged'} ${spokenName(b.name)}${LEVELS[first.least]}`;
	return {
		sentence: `You ${told} on ${outOf(first)} ${when}, and ${outOf(other)} other days`,
		sides: sides.map(({ count, days, amount }) => ({ days, amount, figure: `${count} of ${days}` })),
	};
}

function meanInWords({ id, kind }, amount) {
	if (kind === 'hours') return `about ${counted(amount, 'hour')} of sleep`;
	if (kind === 'wakings')
		return amount > 0 ? `you woke about ${counted(amount, 'time')}` : 'you did not wake';
	return amount > 0 ? `about ${counted(amount, ...EPISODE_NOUNS[id])}` : `no ${EPISODE_NOUNS[id][1]}`;
}

function otherMeanInWords({ kind }, [first, other]) {
	if (other === 0) return kind === 'wakings' ? 'not at all' : 'none';
	if (first > 0) return other;
	return kind === 'wakings' ? `woke about ${counted(other, 'time')}` : `about ${other}`;
}

/**
 * An amount's `sentence`, which claims no cause, and its two `sides` as `{ days, amount, figure }`.
 * `values` holds B's amounts on the days with or after A, and then on the other days.
 */
export function amountInWords(link, values) {
	const { a, b, lag } = link;
	const isSleep = isOfNight(b) && b.kind !== 'symptom';
	const days = isSleep ? 'nights' : 'days';
	const sameDate = isSleep ? 'nights before days with' : 'days with';
	const when = `${lag > 0 ? `${days} after` : sameDate} ${occasionOf(a)}`;
	if (b.kind === 'symptom') return severityInWords(link, when, values);

	const means = rounded(values.map(meanOf), b.kind === 'hours' ? [toHalves] : [Math.round, toHalves]);
	return {
		sentence: capitalised(
			`${meanInWords(b, means[0])} on ${when}, and ${otherMeanInWords(b, means)} on other ${days}`,
		),
		sides: means.map((amount, side) => ({ days: values[side].length, amount, figure: String(amount) })),
	};
}
