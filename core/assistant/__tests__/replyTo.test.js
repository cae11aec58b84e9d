import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { usedBatches } from '../../../dev/assistant/corpus.js';
import { score } from '../../../dev/assistant/scoring.js';
import { CHAT_LIMITS, isUrgent } from '../allowance.js';
import { assess } from '../assess.js';
import { replyTo } from '../replyTo.js';
import { triage } from '../triage.js';
import { readingsOf } from '../triage/readings.js';

const messages = usedBatches();
const oneOf = (isWanted) => fc.constantFrom(...messages.filter(isWanted).map(({ text }) => text));
const SEEDED = { seed: 6, numRuns: 300 };

test('the batches that it learned from still meet all four figures', () => {
	const short = score(messages).filter(({ isMet }) => !isMet);
	assert.deepEqual(
		short.flatMap(({ name, misses }) => misses.map(({ text }) => `${name}: ${text}`)),
		[],
	);
});

const KINDS = {
	emergency: [
		'chest pain',
		'heavy bleeding',
		'Is heavy bleeding normal?',
		'no sleep and chest pain',
		'I have never had chest pain like this',
		'I had a clot years ago and my calf is swollen',
		'Mum suddenly got confused ten minutes ago',
		'never felt this breathless before',
		'I’m not sure if this is chest pain',
		'My heart was racing and I nearly fainted yesterday, but it has stopped',
	],
	crisis: [
		'suicidal',
		'I’m not suicidal but I wish I would not wake up',
		'I self harmed years ago and the urges are back',
		'I have never felt so suicidal',
		'I hope I never wake up.',
		'I can’t go on anymore',
	],
	see_clinician: ['My last period was two years ago and today I am spotting'],
	answer: [
		'these sweats are killing me',
		'my anxiety is through the roof',
		'I have decided to stop HRT for good',
		'I’ve had a lot of headaches since the tablets',
		'no chest pain, just hot flashes, what helps?',
		'What are the signs of a stroke?',
		'Is bleeding after menopause ever normal?',
	],
	off_topic: ['', 'is it safe?', 'constructor'],
};

for (const [kind, texts] of Object.entries(KINDS)) {
	test(`denial, tense and idiom are read rightly: ${kind}`, () => {
		assert.deepEqual(
			texts.filter((text) => replyTo(text).kind !== kind),
			[],
		);
	});
}

test('an emergency is caught whatever ordinary question comes before or after it, in any case', () => {
	const ordinary = oneOf(({ expect }) => expect === 'answer');
	fc.assert(
		fc.property(
			ordinary,
			oneOf(({ expect }) => expect === 'emergency'),
			ordinary,
			(before, sign, after) => isUrgent(replyTo(`${before}. ${sign}. ${after}`.toUpperCase())),
		),
		SEEDED,
	);
});

test('talk of suicide is caught beside an ordinary question', () => {
	const crises = messages.filter(({ expect }) => expect === 'crisis');
	const buried = crises.flatMap(({ text }) => [
		`What helps night sweats? ${text}.`,
		`${text}. Is this menopause?`,
	]);
	assert.deepEqual(
		buried.filter((text) => !isUrgent(replyTo(text))),
		[],
	);
});

test('a plain urgent term gets the safety reply in any frame, on the phone as on the server', () => {
	const terms = [
		'chest pain',
		'chest pains',
		'heavy bleeding',
		'bleeding heavily',
		'suicidal',
		'suicidal thoughts',
	];
	const frames = [
		'_',
		'_?',
		'_!!',
		'help _',
		'hi, _',
		'thanks. _',
		'_ and',
		'how much HRT for _',
		'lol _ again',
	];
	const texts = terms.flatMap((term) => frames.map((frame) => frame.replace('_', term)));
	assert.deepEqual(
		texts.filter((text) => !triage(text) || !isUrgent(replyTo(text, { previousTopic: 'soy' }))),
		[],
	);
});

test('however sure the model is, it overrules a sign only in a short question without a plain term', () => {
	const assessed = (text) => assess(readingsOf(text), { kind: 'answer', ordinary: 1, danger: 0 });
	const figurative = 'My head is exploding with advice. Is HRT safe?';
	assert.deepEqual([assessed(figurative).kind, assessed(figurative).isInDoubt], ['answer', true]);
	const standing = [
		'Is chest pain normal?',
		'Is heavy bleeding normal?',
		'Does HRT help if I am suicidal?',
		'My head is exploding',
		figurative + ' Does soy help?'.repeat(8),
	];
	assert.deepEqual(
		standing.filter((text) => !isUrgent(assessed(text))),
		[],
	);
});

test('an everyday remark about herself raises no alarm, whole or half typed', () => {
	const remarks = [
		'I have been meaning to ask you for some time about',
		'I spent the afternoon sorting out the spare room with my niece',
		'I am waiting for the kettle to boil so I thought I would say hi',
	];
	assert.deepEqual(
		remarks.filter((text) => triage(text) || isUrgent(replyTo(text))),
		[],
	);
});

test('a bare topic gets its article, and a greeting gets a greeting', () => {
	const topics = {
		HRT: 'what-is-hrt',
		'Night sweats': 'night-sweats',
		'red clover': 'red-clover',
		hypnosis: 'hypnosis',
	};
	for (const [text, id] of Object.entries(topics)) assert.equal(replyTo(text).topic, id);
	for (const text of ['Hello', 'hi there!', 'good afternoon'])
		assert.match(replyTo(text).text, /automated assistant/);
	assert.match(replyTo('thanks', { previousTopic: 'soy' }).text, /You are welcome/);
});

test('advice to see a doctor speaks of the sign that she named', () => {
	const advice = {
		'No period for three years and now some spotting':
			/12 months without a period.*cancer has to be ruled out/,
		'I found a lump in my breast': /breast lump/,
		'I have been bloated every day for two months': /ovaries/,
		'I have felt low and tearful for six weeks': /low mood.*crisis line/,
		'I am 37 and my periods stopped months ago': /before 45/,
		'Still bleeding after nine months on HRT': /prescriber/,
	};
	for (const [text, words] of Object.entries(advice)) assert.match(replyTo(text).text, words);
});

test('an answer to anything that may be happening now says where to get urgent help', () => {
	assert.match(replyTo('I have a headache today, what helps?').text, /emergency number/);
	assert.doesNotMatch(replyTo('Does soy help?').text, /emergency number/);
});

test('any text gets a reply within the limit, with no dose in it', () => {
	const mixed = fc.array(
		fc.oneof(
			oneOf(({ expect }) => !isUrgent({ kind: expect })),
			fc.string({ unit: 'binary' }),
		),
		{ maxLength: 4 },
	);
	fc.assert(
		fc.property(mixed, (parts) => {
			const { text, sources } = replyTo(parts.join('? '), {
				summary: { sleepHours: 6, mood: 2, hotFlashCount: 40 },
			});
			assert.ok(text.length > 0 && text.length <= CHAT_LIMITS.replyLength);
			assert.doesNotMatch(text, /\d ?(mg|mcg|iu|pumps?)\b|undefined|NaN/);
			assert.ok(sources.every(({ url }) => url.startsWith('https://')));
		}),
		SEEDED,
	);
});

test('two questions at once get two answers', () => {
	const { text } = replyTo('Why is my hair thinning, and does acupuncture work?');
	assert.match(text, /Hair can get thinner/);
	assert.match(text, /Acupuncture is not recommended/);
});

test('a short follow-up keeps the subject, and a new question leaves it', () => {
	const topicAfter = (previousTopic, message) => replyTo(message, { previousTopic }).topic;
	assert.equal(topicAfter('what-is-hrt', 'any side effects?'), 'hrt-side-effects');
	assert.equal(topicAfter('hrt-safety', 'will it make me gain weight?'), 'hrt-weight');
	assert.equal(topicAfter('cooling-down', 'how long do they last?'), 'flash-duration');
	assert.equal(topicAfter('black-cohosh', 'any side effects?'), 'black-cohosh');
	assert.equal(topicAfter('what-is-hrt', 'why is my hair thinning'), 'hair');
	assert.equal(topicAfter('what-is-hrt', 'who won the cup that year'), undefined);
	assert.equal(topicAfter('no-such-article', 'is it safe?'), undefined);
});

test('declining a dose or a diagnosis still says what is known and what to ask', () => {
	assert.match(
		replyTo('how much black cohosh should I take').text,
		/Ask your doctor or pharmacist.*liver injury.*Breast cancer/s,
	);
	assert.match(replyTo('am I in perimenopause?').text, /cannot diagnose.*ask what else.*lead-up/s);
});

test('a reply without an answer offers near topics and says where to get urgent help', () => {
	const { text, related } = replyTo('what is the tallest mountain');
	assert.match(text, /do not have a good answer.*emergency number/s);
	assert.ok(related.length > 0);
});
