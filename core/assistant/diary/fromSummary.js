import { SUMMARY } from '../../schemas/chat.js';
import { linesAbout, summaryLines } from '../summaryLines.js';
import { asksIfItWorks, diaryQuestionsIn } from './questions.js';
import { asksAboutLinks, asksForOverview, speaksOf } from './subjects.js';

const MOST_LINES = 4;

const NOT_IN_SUMMARY = `Your summary of the last ${SUMMARY.days} days shows nothing on that. It covers sleep, mood, symptoms and patterns.`;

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

/** The same beside a sign for a doctor or a refusal, where "that is not in your diary" would only distract. */
export function asideFromSummary(message, summary) {
	const asked = diaryQuestionsIn(message).join(' ');
	const isOnlyOnThePhone = asksIfItWorks(asked) || speaksOf(asked, 'bleeding');
	return fromSummary(asked, summary, isOnlyOnThePhone);
}
