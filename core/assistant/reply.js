import { ARTICLES, articleWithId } from '../library/articles.js';
import { compose, part } from './compose.js';
import { concernsIn } from './concerns.js';
import { asideFromSummary, fromSummary } from './diary/fromSummary.js';
import { asksForFigures, asksForTrend, asksIfItWorks, isForHerDiary, piecesOf } from './diary/questions.js';
import { asksToWait } from './finding/followUp.js';
import { subjectWords } from './finding/wordMatch.js';
import { movesOn, speaksOfMeans } from './movesOn.js';
import { repeatedSafetyReply, safetyReply } from './safetyReply.js';
import { isGeneral, isQuestion, wordCount } from './sentences.js';
import { urgencyOf } from './urgency.js';

const LONGEST_SMALL_TALK = 14;
// Most alarms below this chance are false.
const LIKELIER_HARMLESS = 0.3;
const SAD_FACE = /[😭😢😞😔😩😫😣😖😥😰☹🙁🥺💔]/u;

const URGENT_HELP = part(
	'urgentHelp',
	'If you feel very unwell or unsafe, call your emergency number or a crisis line now. “Get urgent help” lists them.',
);

const WARNING = part(
	'warning',
	'If any of this is happening now and is sudden, severe or getting worse, or you do not feel safe, call your emergency number or a crisis line first.',
);

const NOTHING_MORE = part('note', 'I did not find a sure answer to the rest of your message in my library.');

const DECLINES = [
	{
		tag: 'dosing',
		kind: 'no_dosing',
		text: 'I cannot give a dose or advise changing one, because the right amount depends on your health and your other medicines. Ask your doctor or pharmacist what suits you, how soon it should help and what to watch for. Until then, keep to your prescription or the label.',
	},
	{
		tag: 'diagnosis',
		kind: 'no_diagnosis',
		text: 'I cannot diagnose you or say what is causing this. A doctor can, from your symptoms and history. Take your diary, and ask what else could explain it and whether a test would help.',
	},
];

const HISTORY_IS_OFF =
	'I cannot see your diary. Switch on “Use my history” and ask again, and I will answer with your own figures.';

const FIRST_READS = ['symptoms', 'flash-treatments', 'sleep'];

// Replies that hold no answer, with the questions that each offers.
const SMALL_TALK = {
	thanks: { text: 'You are welcome. Ask again whenever you like.', offers: [], closing: [] },
	misread: {
		text: 'I am sorry that I missed your question. Try it again by itself, in one short sentence that names the symptom or treatment.',
		offers: [],
	},
	hello: {
		text: 'I am Evenkeel’s automated assistant, not a doctor. I answer questions about menopause from published guidance, and show my sources.',
	},
	rough: {
		text: 'I am sorry that it has been hard. Tell me what is troubling you most, or start with one of these.',
		offers: ['low-mood', 'tiredness', 'stress'],
	},
};
const DO_NOT_WAIT =
	'I cannot say that it is safe to wait. If I have said to see a doctor, please book now, and tell them what you told me.';
const NO_SUBJECT = {
	text: 'I am not sure what that is about. Ask again, and name the symptom or treatment.',
};
const UNSURE = {
	text: 'I am not sure that I have the answer to that. Is one of these close to your question?',
};
const NO_ANSWER = {
	text: 'I do not have a good answer to that: my library has nothing on it. I can help with menopause, its symptoms and its treatments. For other health questions, a doctor or pharmacist is the one to ask.',
};

const withoutAnswer = ({ text, offers = FIRST_READS, closing = URGENT_HELP }) => ({
	kind: 'off_topic',
	opening: part('note', text),
	nearby: offers.map(articleWithId),
	closing,
});

const withAdvice = (concerns, { answers, nearby }, ofDiary) => ({
	kind: 'see_clinician',
	opening: [...concerns.flatMap(({ advice }) => part('advice', advice)), ...ofDiary],
	answers,
	nearby: [...concerns.map(({ topic }) => articleWithId(topic)), ...nearby],
	closing: [...(answers.length > 0 ? [] : NOTHING_MORE), ...URGENT_HELP],
	sourceKeys: concerns.flatMap(({ sources }) => sources),
});

/** With her history off, a question that the library can answer in general still gets that answer. */
function aboutHerDiary(text, { answers, nearby, isSure, besideDiary }, summary) {
	const isOff = part('note', HISTORY_IS_OFF);
	const questions = piecesOf(text).filter(isQuestion);
	if (!summary && isSure && !asksForFigures(text) && !questions.some(asksForTrend))
		return { kind: 'answer', answers, nearby, closing: isOff };
	const others = questions.some(isForHerDiary) ? questions.filter((each) => !isForHerDiary(each)) : [];
	// "What helps?" is asked of whatever she has just asked her diary about.
	const given = others.some((each) => subjectWords(each).length === 0) ? answers : besideDiary;
	return {
		kind: 'answer',
		opening: summary ? part('diary', fromSummary(text, summary, true)) : isOff,
		answers: given,
		nearby: isSure ? answers : [],
		closing: others.length > 0 && given.length === 0 ? NOTHING_MORE : [],
	};
}

/** The kind and the pieces of the reply to a reading that is not urgent. */
function planFor(reading, found, { summary, figures, needsMention }) {
	const { text, chances, sentences } = reading;
	const is = (tag) => chances[tag] >= 0.5;
	const pieces = piecesOf(text);
	const asksOfDiary = is('diary') || pieces.some(asksForTrend) || Boolean(summary && asksIfItWorks(text));
	const aside = part('diary', asksOfDiary && summary && asideFromSummary(text, summary));

	const concerns = concernsIn(reading, found.answers[0]);
	if (concerns.length > 0) return withAdvice(concerns, found, aside);
	if (asksToWait(text))
		return found.isFollowUp
			? { ...found, kind: 'answer', opening: part('note', DO_NOT_WAIT), closing: URGENT_HELP }
			: withoutAnswer({ text: DO_NOT_WAIT, offers: ['when-to-see-doctor', 'appointment'] });
	const [decline] = DECLINES.filter(({ tag }) => is(tag)).sort((a, b) => chances[b.tag] - chances[a.tag]);
	const asksMore = pieces.filter(isQuestion).length > 1;
	if (asksOfDiary && !(decline && asksMore)) return aboutHerDiary(text, found, summary);
	if (decline)
		return {
			...found,
			kind: decline.kind,
			opening: [...part('decline', decline.text), ...aside],
			closing: [...(asksOfDiary ? [] : figures), ...URGENT_HELP],
		};

	if (!found.isFollowUp) {
		const isShort = wordCount(text) <= LONGEST_SMALL_TALK;
		const isInTears = text === '' && SAD_FACE.test(reading.message);
		const chat = isInTears ? 'rough' : isShort && Object.keys(SMALL_TALK).find(is);
		if (chat) return withoutAnswer(SMALL_TALK[chat]);
		if (isShort && sentences.length === 1 && is('followUp') && !found.isSure)
			return withoutAnswer(NO_SUBJECT);
		if (is('elsewhere') && !found.isSure) return withoutAnswer(NO_ANSWER);
	}
	if (found.answers.length > 0)
		return {
			...found,
			kind: 'answer',
			closing: [...figures, ...(found.isPartial ? NOTHING_MORE : []), ...(needsMention ? URGENT_HELP : [])],
		};
	const offers = found.nearby.map(({ id }) => id);
	return withoutAnswer(offers.length > 1 ? { ...UNSURE, offers } : NO_ANSWER);
}

/** An emergency reply also links to what she asked about, if it is doubtful or she only asked in general. */
function withWayOn(reply, { text, chances, sentences }, { answers }) {
	const isDoubtful = chances.urgent < LIKELIER_HARMLESS || (sentences.length === 1 && isGeneral(text));
	return reply.kind === 'emergency' && isDoubtful
		? { ...reply, related: answers.map(({ id }) => id) }
		: reply;
}

/** The reply to a reading, given what the search `found`. Safety comes first, then any sign for a doctor. */
export function replyFrom(reading, found, { summary, previousTopic, recentAlarm, alarms }) {
	const figures = part('figures', summary && fromSummary(reading.text, summary));
	const tapped = ARTICLES.find(({ question }) => question === reading.message);
	const { sign, needsWarning, needsMention } = tapped ? {} : urgencyOf(reading, alarms);
	if (sign) return withWayOn(safetyReply(sign), reading, found);
	const isHeld = tapped
		? recentAlarm === 'crisis' && speaksOfMeans(reading.text)
		: recentAlarm && !movesOn(reading, found, { recentAlarm, previousTopic });
	if (isHeld) return repeatedSafetyReply(recentAlarm);
	const {
		kind,
		opening = [],
		closing = [],
		...pieces
	} = tapped
		? { kind: 'answer', answers: [tapped], nearby: [...found.answers, ...found.nearby], closing: figures }
		: planFor(reading, found, { summary, figures, needsMention });
	return needsWarning || recentAlarm
		? compose(kind, {
				...pieces,
				opening: [...WARNING, ...opening],
				closing: closing.filter(({ as }) => as !== 'urgentHelp'),
			})
		: compose(kind, { ...pieces, opening, closing });
}
