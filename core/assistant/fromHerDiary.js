import { conceptsIn } from '../library/concepts.js';
import { holds, words } from '../library/language/patterns.js';
import { plainWords } from '../library/language/plainWords.js';
import { SUMMARY } from '../schemas/chat.js';
import { summaryLines } from './summaryLines.js';

const MOST_LINES = 5;

const ABOUT_HER_DIARY = words`how (have|am|did|was) i (been|doing|sleep*|slept|feeling|done),
	how (has|have|is|are|was|were) my ~3 (been|lately|recently|looking|doing|going|(this|last) (week|month)),
	^how (is|are|was|were) my,
	how (many|much|often|well|bad*) ~4 (have|did) i (had|have|log*|get|got|sleep|slept|been|record*),
	my (diary|data|logs?|check ins|patterns?|averages?|figures|stats|entries|trends?|triggers),
	(in|from|does|at|summari[sz]e) my history, i have (logged|recorded|tracked), (any|what|see) patterns?,
	summar* ~3 (month|my|days), my (most common|worst|main|top) symptoms?(?! (is|are))`;

const HISTORY_IS_OFF =
	'I cannot see your diary. Switch on “Use my history” and ask again, and I will answer with your own figures.';

export const asksAboutHerDiary = (text) => holds(text, ABOUT_HER_DIARY);

const subjectsOf = (text) =>
	conceptsIn(text).filter(
		({ name, role }) => (role === 'subject' || role === 'everyday') && name !== 'tracking',
	);

function overview({ checkInCount, sleepQuality, mood, symptoms = [], patterns = [] }, text) {
	if (holds(text, words`patterns?, triggers?, trends?`)) return summaryLines({ patterns });
	if (holds(text, words`symptoms?`)) return summaryLines({ checkInCount, symptoms });
	return summaryLines({
		checkInCount,
		sleepQuality,
		mood,
		symptoms: symptoms.slice(0, 1),
		patterns: patterns.slice(0, 1),
	});
}

function linesAbout(text, summary) {
	const subjects = subjectsOf(text);
	const named = (summary.symptoms ?? [])
		.map(({ name }) => plainWords(name))
		.filter((name) => name && ` ${text} `.includes(` ${name} `));
	if (subjects.length + named.length === 0) return asksAboutHerDiary(text) ? overview(summary, text) : [];
	return summaryLines(summary).filter((line) => {
		const plain = plainWords(line);
		return (
			subjects.some(({ pattern }) => holds(plain, pattern)) || named.some((name) => plain.includes(name))
		);
	});
}

/** A paragraph of her own figures that bear on a message, or null. Asked outright, it says why there are none. */
export function fromHerDiary(text, summary) {
	const lines = summary ? linesAbout(text, summary).slice(0, MOST_LINES) : [];
	if (lines.length > 0) return `From your diary’s last ${SUMMARY.days} days: ${lines.join(' ')}`;
	if (!asksAboutHerDiary(text)) return null;
	return summary
		? `Your summary of the last ${SUMMARY.days} days shows nothing on that yet. More check-ins will fill it in.`
		: HISTORY_IS_OFF;
}
