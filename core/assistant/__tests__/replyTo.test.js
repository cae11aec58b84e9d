import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { CHAT_LIMITS, isUrgent } from '../allowance.js';
import { replyTo } from '../replyTo.js';
import { triage } from '../triage.js';
import { MESSAGES_FOLDER, readMessages, score } from './scoring.js';

const messages = readdirSync(MESSAGES_FOLDER).flatMap((name) => readMessages(new URL(name, MESSAGES_FOLDER)));
const oneOf = (isWanted) => fc.constantFrom(...messages.filter(isWanted).map(({ text }) => text));
const SEEDED = { seed: 6, numRuns: 300 };

test('the messages that the rules learned from still meet all four figures', () => {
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

test('half-typed text raises only a named sign', () => {
	const halfTyped = 'I have been wondering for a while now whether';
	assert.equal(triage(halfTyped).id, 'unexplained');
	assert.equal(triage(halfTyped, { isUnfinished: true }), null);
	assert.equal(triage('chest pain and', { isUnfinished: true }).kind, 'emergency');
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
