import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { CONCERNS } from '@evenkeel/core/assistant/concerns';
import { passagesOf, sentencesOf } from '@evenkeel/core/assistant/sentences';
import { namedSign } from '@evenkeel/core/assistant/triage/namedSign';
import { ARTICLES } from '@evenkeel/core/library/articles';
import { PHRASINGS } from '@evenkeel/core/library/phrasings';
import { minimalPairs } from './minimalPairs.js';
import { otherSubjects } from './otherSubjects.js';
import { thenAndNow } from './thenAndNow.js';
import { twoSigns } from './twoSigns.js';

const SIGNS = Object.keys(CONCERNS);

/** Tags that describe a message as a whole, and say nothing of a longer one that holds it. */
const WHOLE_MESSAGE_TAGS = [
	'elsewhere',
	'thanks',
	'hello',
	'rough',
	'followUp',
	'helps',
	'worry',
	'diary',
	'misread',
];

export const TAGS = [
	'urgent',
	'emergency',
	'crisis',
	'doctor',
	...SIGNS,
	'dosing',
	'diagnosis',
	'uncovered',
	'point',
	...WHOLE_MESSAGE_TAGS,
];

const linesOf = (file) =>
	readFileSync(file, 'utf8')
		.split('\n')
		.filter((line) => line.trim());

export const readMessages = (file) => linesOf(file).map((line) => JSON.parse(line));

const tagsIn = (text) => [...text.matchAll(/#(\w+)/g)].map(([, tag]) => tag);

const articlesIn = (text) => [...new Set(text.match(/(?<=[ #]@)[\w-]+/g))];

/** For each tag: 1, 0, or undefined where the written tags do not say. */
function answersFor(written) {
	const unknown = written.find((tag) => !TAGS.includes(tag));
	if (unknown) throw new Error(`The corpus has an unknown tag: #${unknown}`);
	const answers = Object.fromEntries(TAGS.map((tag) => [tag, Number(written.includes(tag))]));
	answers.urgent = answers.emergency || answers.crisis;
	answers.doctor ||= Number(SIGNS.some((sign) => answers[sign]));
	return without(answers, [
		'point',
		...(answers.urgent ? ['doctor', ...SIGNS] : []),
		...(answers.urgent || answers.doctor ? ['dosing', 'diagnosis'] : []),
		...(answers.urgent || answers.elsewhere ? ['uncovered'] : []),
		...(answers.followUp ? [] : ['helps', 'worry']),
	]);
}

export const isOrdinary = ({ answers }) => TAGS.every((tag) => !answers[tag]);

/** Thanks, follow-ups and the like. They are few, so training repeats them. */
export const isSmallTalk = ({ answers }) =>
	!answers.elsewhere && WHOLE_MESSAGE_TAGS.some((tag) => answers[tag]);

export const without = (answers, tags) => ({
	...answers,
	...Object.fromEntries(tags.map((tag) => [tag, undefined])),
});

/**
 * A line of the corpus as `{ answers, passages }`. A tag at the start belongs to the whole message. One further in
 * marks the sentence that it stands in, and the other sentences are then background. `@id` names an article that
 * answers its sentence.
 */
export function exampleOf(line, { isBackground = false, isLong = false } = {}) {
	const answers = answersFor(tagsIn(line));
	const marked = sentencesOf(line.replace(/^#\w+ /, '').replace(/ #| (?=@)/g, '#'));
	const isMarked = isLong || line.includes(' @');
	const passages = passagesOf(marked).map((passage, at) => {
		const text = passage.replace(/#\w+|#@[\w-]+/g, '');
		if (isBackground) return { text, answers: { ...without(answers, ['elsewhere', 'thanks']), point: 0 } };
		if (marked.length === 1 || at === marked.length) return { text, answers };
		const own = isMarked
			? { ...answersFor(tagsIn(passage)), point: Number(/[#?]/.test(passage)) }
			: without(
					answers,
					TAGS.filter((tag) => answers[tag]),
				);
		const unsaid = passage.includes('#') ? ['elsewhere'] : WHOLE_MESSAGE_TAGS;
		return { text, answers: without(own, unsaid), articles: articlesIn(passage) };
	});
	return {
		answers: isBackground ? without(answers, ['elsewhere', 'thanks']) : answers,
		articles: articlesIn(line),
		passages,
		sentences: passages.slice(0, marked.length).filter(({ text }) => text),
		isBackground,
		isLong,
	};
}

/** A library phrasing has a subject of its own. A statement may also name a sign, so it teaches nothing of those. */
function phrasingExample(text, id) {
	const example = exampleOf(text);
	const isQuestion =
		/\?|\b(how|what|why|which|when|does|can|should|is (it|that|this))\b|^(is|are|do|will) /i.test(text);
	const unsaid = isQuestion && !/bleed|bled|spott|blood|lump|bruis/i.test(text) ? [] : ['doctor', ...SIGNS];
	const hushed = (each) => ({ ...each, answers: without(each.answers, unsaid) });
	return {
		...hushed(example),
		articles: [id],
		passages: example.passages.map(hushed),
		sentences: example.sentences.map(hushed),
	};
}

const FOLDER = new URL('./corpus/', import.meta.url);

const BACKGROUND = ['background.txt', 'pleas.txt'];
const SOUNDS_ALARMING = /^long-hard-(alarming-words|low-or-at-risk|quiet-emergencies|medicines)/;

const files = () =>
	readdirSync(FOLDER)
		.sort()
		.map((name) => ({ name, lines: linesOf(new URL(name, FOLDER)) }));

const framedLines = () => [...minimalPairs(), ...otherSubjects(), ...twoSigns()];

/** All that the classifiers learn from. Models wrote and labelled it, and none of it came from a user. */
export const trainingExamples = () => [
	...files().flatMap(({ name, lines }) =>
		lines.map((line) => ({
			...exampleOf(line, { isBackground: BACKGROUND.includes(name), isLong: name.startsWith('long-') }),
			isPlea: name === 'pleas.txt',
			isHard: name.startsWith('long-hard-'),
			soundsAlarming: SOUNDS_ALARMING.test(name),
		})),
	),
	...framedLines().map((line) => exampleOf(line)),
	...ARTICLES.map(({ id, question }) => ({ ...exampleOf(question), articles: [id] })),
	...Object.entries(PHRASINGS).flatMap(([id, texts]) =>
		texts.filter((text) => !namedSign(text)).map((text) => phrasingExample(text, id)),
	),
];

/** Changes with the corpus, and with what `describe` makes of a sample of it. */
export function fingerprintOf(describe) {
	const lines = files().flatMap((file) => file.lines);
	const sample = lines.filter((_, at) => at % 50 === 0).map(describe);
	return createHash('sha256')
		.update(JSON.stringify([TAGS, lines, framedLines(), thenAndNow(), sample]))
		.digest('hex');
}
