// A finding is a pattern, an amount or a cycle link, as `{ id, kind, strength, sentence, detail, caution? }`.
import fnv1a from '@sindresorhus/fnv1a';
import { amountsAmong } from './amounts/findAmountPatterns.js';
import { patternsAmong } from './findPatterns.js';
import { headsUpFrom } from './headsUp.js';
import { itemsIn, itemWithId, lastDaysOf } from './items.js';
import { isMedicine, KEEP_TAKING } from './medicines.js';
import { windowsFor } from './rules.js';
import { countsInWords } from './sentences.js';

// What a finding joins, from what she can do most about to what tells her least.
const TOPICS = ['amount', 'cycle', 'habitAndFeeling', 'feelings', 'habits'];

/** Names a finding in an address, where her symptoms should not be spelled out. */
export const referenceTo = ({ id }) => fnv1a(id, { size: 64 }).toString(36);

function topicOf(kind, a, b) {
	if (kind === 'amount') return kind;
	if (a.isFelt && b.isFelt) return 'feelings';
	return b.isFelt || (kind === 'co_occur' && a.isFelt) ? 'habitAndFeeling' : 'habits';
}

/** A pattern or an amount of a result of `itemsIn`, as a finding. */
export function findingOf(link, period) {
	const { kind, aId, bId, sides } = link;
	const [a, b] = [itemWithId(period, aId), itemWithId(period, bId)];
	return {
		...link,
		topic: topicOf(kind, a, b),
		detail: sides ? `From ${sides[0].days} such days, and ${sides[1].days} others` : countsInWords(link),
		...((isMedicine(a) || isMedicine(b)) && { caution: KEEP_TAKING }),
	};
}

export const joinsTheSame = (x, y) =>
	(x.aId === y.aId && x.bId === y.bId) || (x.aId === y.bId && x.bId === y.aId);

/** A window's amounts and then its patterns. A severity is left out where a pattern already says as much. */
export function findingsAmong(period) {
	const patterns = patternsAmong(period);
	const isSaid = (amount) =>
		itemWithId(period, amount.bId).kind === 'symptom' &&
		patterns.some(
			(pattern) =>
				joinsTheSame(pattern, amount) && (pattern.strength === 'steady' || amount.strength === 'early'),
		);
	const amounts = amountsAmong(period).filter((amount) => !isSaid(amount));
	return [...amounts, ...patterns].map((link) => findingOf(link, period));
}

function rankOf({ kind, topic = kind, strength }) {
	const rank = TOPICS.indexOf(topic) + (strength === 'steady' ? 0 : TOPICS.length);
	return topic === 'habits' ? rank + TOPICS.length : rank;
}

/** Steady before early, but anything that she felt before two habits. */
const byInterest = (x, y) => rankOf(x) - rankOf(y);

/** The finding to show where there is room for one. */
export const leadingFinding = (findings) => [...findings].sort(byInterest)[0];

/** The steady ones, most telling first. Two things are joined once, by the longest window that holds them. */
export function steadyAmong(findings) {
	const steady = findings
		.filter(({ strength }) => strength === 'steady')
		.sort((x, y) => byInterest(x, y) || (y.window ?? 0) - (x.window ?? 0));
	const repeats = (x, y) =>
		x.kind !== 'cycle' && x.kind === y.kind && x.window !== y.window && joinsTheSame(x, y);
	return steady.filter((finding, index) => !steady.slice(0, index).some((other) => repeats(finding, other)));
}

function periodsOf(diary, hasPlus) {
	const windows = windowsFor(hasPlus);
	const longest = itemsIn(diary, windows.at(-1));
	return windows.map((window) => lastDaysOf(longest, window));
}

/** The patterns and amounts of every window of her tier, and its heads-up or null. */
export function outlookFor(diary, hasPlus) {
	const periods = periodsOf(diary, hasPlus);
	const findings = periods.flatMap(findingsAmong);
	const early = findings.filter(({ strength }) => strength === 'early');
	return { findings: [...steadyAmong(findings), ...early], headsUp: headsUpFrom(periods, diary) };
}

/** What the server stores each night: the patterns of her tier, and its heads-up or null. */
export function nightlyOutlook(diary, hasPlus) {
	const periods = periodsOf(diary, hasPlus);
	return { patterns: periods.flatMap(patternsAmong), headsUp: headsUpFrom(periods, diary) };
}
