import { SUMMARY } from '../../schemas/chat.js';
import { linesAbout, summaryLines } from '../summaryLines.js';
import { asksAboutLinks, asksForOverview, speaksOf } from './subjects.js';

const MOST_LINES = 4;

const NOT_IN_SUMMARY = `Your summary of the last ${SUMMARY.days} days shows nothing on that. It covers sleep, mood, symptoms and patterns.`;

export const asksForFigures = (message) =>
	/\b(how (did|have|has|was|often|many|much|am|bad|long (have|since|are))|when (did|was)|my (diary|data|average|patterns?))\b/i.test(
		message,
	);

/** Whether she asks if something that she has started is working, however much comes before the question. */
export const asksIfItWorks = (message) =>
	/(^|[.?!,] )(has|have|is|are) (it|they|(the|my)( \w+){1,3}) (actually |really |even )?(ma(de|king) (a|any) difference|help(ed|ing)|work(ed|ing))\b(?! (for )?(her|him|them)\b)/i.test(
		message,
	);

/** Whether a whole sentence asks which way something of hers is going, which only her diary can say. */
export const asksForTrend = (sentence) =>
	/^(and |also,? )?(is|are|has|have) my( \w+){1,3} (getting|got|gotten|any) (better|worse)\W*$/i.test(
		sentence,
	);

function linesFor(message, summary, isAsked) {
	const patterns = (summary.patterns ?? []).filter(({ sentence }) => speaksOf(message, sentence));
	const named = [...linesAbout(message, summary), ...summaryLines({ patterns })];
	if (named.length > 0 || !isAsked) return named;
	if (asksAboutLinks(message)) return summaryLines({ patterns: summary.patterns });
	const { checkInCount, sleepQuality, mood, symptoms } = summary;
	if (/symptom/i.test(message)) return summaryLines({ symptoms });
	return asksForOverview(message) ? summaryLines({ checkInCount, sleepQuality, mood, symptoms }) : [];
}

/** A paragraph of her own figures that bear on a message, or null. If it `isAsked` for, it says when there are none. */
export function fromSummary(message, summary, isAsked = false) {
	const lines = linesFor(message, summary, isAsked).slice(0, MOST_LINES);
	if (lines.length > 0) return `From your diary’s last ${SUMMARY.days} days: ${lines.join(' ')}`;
	return isAsked ? NOT_IN_SUMMARY : null;
}
