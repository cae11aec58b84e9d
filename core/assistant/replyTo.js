import { articleWithId, cancerCautionFor, textOf } from '../library/articles.js';
import { holds, words } from '../library/language/patterns.js';
import { sourcesNamed } from '../library/sources.js';
import { CHAT_LIMITS } from './allowance.js';
import { assess } from './assess.js';
import { concernIn } from './concerns.js';
import { asksAboutHerDiary, fromHerDiary } from './fromHerDiary.js';
import { chancesOfKind } from './model/classifiers.js';
import { describe, verdictOn } from './model/verdict.js';
import { retrieve } from './retrieve.js';
import { safetyReply } from './safetyReply.js';
import { readingsOf } from './triage/readings.js';
import { WARNING_FEATURES } from './triage/warningFeatures.js';

const URGENT_HELP =
	'If you feel very unwell or unsafe, call your emergency number or a crisis line now. “Get urgent help” lists them.';

const DECLINES = {
	no_dosing:
		'I cannot give a dose or advise changing one, because the right amount depends on your health and your other medicines. Ask your doctor or pharmacist what suits you, how soon it should help and what to watch for. Until then, keep to your prescription or the label.',
	no_diagnosis:
		'I cannot diagnose you or say what is causing this. A doctor can, from your symptoms and history. Take your diary, and ask what else could explain it and whether a test would help.',
};

const SMALL_TALK = [
	[
		words`^(ok |okay |great )?(thanks?|thank you|cheers|ta|thx)`,
		'You are welcome. Ask again whenever you like.',
	],
	[
		words`^(hi|hello|hey|hiya|help|good (morning|evening|afternoon))( there)?( [.?])?$, (who|what) are you,
			are you (a|an|real|human), what can (you do|i ask)`,
		'I am Evenkeel’s automated assistant, not a doctor. I answer questions about menopause from published guidance, and show my sources.',
	],
];
const NO_ANSWER =
	'I do not have a good answer to that. I can help with menopause: its symptoms, treatments and everyday life. For other health questions, a doctor or pharmacist is the one to ask.';
const FIRST_READS = ['symptoms', 'flash-treatments', 'sleep'];

const joined = (paragraphs) => paragraphs.filter(Boolean).join('\n\n');

/** Opening paragraphs, then as many whole articles as fit. Those that do not are offered as related. */
function compose(kind, opening, { answers, nearby }, { sourceKeys = [], closing } = {}) {
	const body = joined([...opening, ...answers.map(textOf)]);
	const text = joined([body, cancerCautionFor(body), closing]);
	if (text.length > CHAT_LIMITS.replyLength && answers.length > 0) {
		return compose(
			kind,
			opening,
			{ answers: answers.slice(0, -1), nearby: [answers.at(-1), ...nearby] },
			{ sourceKeys, closing },
		);
	}
	return {
		kind,
		text,
		sources: sourcesNamed([...sourceKeys, ...answers.flatMap(({ sources }) => sources)]),
		topic: answers[0]?.id,
		related: nearby.map(({ id }) => id),
	};
}

/** Triage can miss things, so a bare statement or any hint of danger is also told where to get help. */
const mayNeedMore = ({ isQuestion, says }, { isInDoubt }) =>
	!isQuestion || isInDoubt || WARNING_FEATURES.some((feature) => says(feature));

const readingOnly = (ids) => ({ answers: [], nearby: ids.map(articleWithId) });

/**
 * The assistant's reply: triage first, then the library. `topic` is the article that answered, to pass back as
 * `previousTopic` with a follow-up, and `related` lists others worth reading.
 * @param {string} message
 * @param {{ summary?: object, previousTopic?: string }} [context] `summary` is from `historySummary`.
 * @returns {{ kind: string, text: string, sources: object[], topic?: string, related?: string[] }}
 */
export function replyTo(message, { summary, previousTopic } = {}) {
	const readings = readingsOf(message);
	const mended = readings.at(-1);
	const finding = assess(readings, verdictOn(describe(mended), chancesOfKind));
	const urgent = safetyReply(finding);
	if (urgent) return urgent;
	if (finding.kind === 'see_clinician') {
		const { advice, topic, sources } = concernIn(mended);
		return compose(finding.kind, [advice, URGENT_HELP], readingOnly([topic]), { sourceKeys: sources });
	}

	const { text } = mended;
	const found = retrieve(text, { previousTopic, isOffTopic: finding.kind === 'off_topic' });
	const figures = fromHerDiary(text, summary);
	if (DECLINES[finding.kind]) {
		const next = found.answers.length > 0 ? 'Here is what is known in general.' : URGENT_HELP;
		return compose(finding.kind, [DECLINES[finding.kind], summary && figures, next], found);
	}
	if (asksAboutHerDiary(text) && !holds(text, words`help*, tips, why, should, can i, how (do|to)`)) {
		return compose('answer', [figures], { answers: [], nearby: found.answers });
	}
	if (found.answers.length > 0)
		return compose('answer', [summary && figures], found, {
			closing: mayNeedMore(mended, finding) && URGENT_HELP,
		});

	const [, smallTalk] = SMALL_TALK.find(([pattern]) => holds(text, pattern)) ?? [];
	return compose(
		'off_topic',
		[smallTalk ?? NO_ANSWER, URGENT_HELP],
		found.nearby.length > 0 ? found : readingOnly(FIRST_READS),
	);
}
