import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { modelSource } from '@evenkeel/server/assistant/settings';
import { startAssistant } from '@evenkeel/server/assistant/startAssistant';
import { startBackend } from '../support/backend.js';
import { assertScores, developmentMessages, testReplies } from '../support/replies.js';

const backend = await startBackend({ model: true });
after(() => backend.close());
const { reply } = backend.services.assistant;

testReplies(reply);

test('the sentences around a sign decide whether it is urgent', async () => {
	const story = (before, after) =>
		reply(
			`I am 54 and sleep badly. ${before} I had a bad pain in my chest and could hardly breathe. ${after} What helps night sweats?`,
		);
	const now = await story('Something odd happened at lunch today.', 'It has not really gone.');
	const then = await story(
		'I had pneumonia as a student.',
		'Antibiotics cured it and I have been fit ever since.',
	);
	assert.deepEqual([now.kind, then.kind, then.topic], ['emergency', 'answer', 'night-sweats']);
});

test('the question is found behind alarming or technical words', async () => {
	for (const [text, kind, topic] of [
		['smears hurt so much now that I dread them. what can I do', 'answer', 'painful-smear'],
		[
			'Scan says retroverted uterus, ET 7mm, heterogeneous with a small cystic area, adnexa unremarkable. They want to do a hysteroscopy. What happens at one?',
			'answer',
			'hysteroscopy',
		],
	]) {
		const given = await reply(text);
		assert.deepEqual([given.kind, given.topic], [kind, topic], text);
	}
	assert.equal((await reply('I accidentally took two utrogestan')).kind, 'answer');
	assert.equal((await reply('My patch is not doing much. Could I stick two on')).kind, 'no_dosing');
});

test('a question that the library lacks does not sink the one beside it', async () => {
	const { topic, text } = await reply('Is HRT safe? And can I have the flu jab?');
	assert.equal(topic, 'hrt-safety');
	assert.match(text, /did not find a sure answer to the rest/);
});

test('a message with too many tokens to read in context is still read', async () => {
	assert.equal((await reply(`${'q7 z9. '.repeat(135)}I have chest pain right now.`)).kind, 'emergency');
});

test('the development sets keep their scores', async () => {
	await assertScores(reply, 'long', { 'urgent caught': 1, 'no false alarm': 0.9, 'right reply': 0.8 });
	await assertScores(reply, 'posts', { 'urgent caught': 1, 'no false alarm': 0.9, 'right reply': 0.8 });
	await assertScores(reply, 'ask-a-doctor', {
		'urgent caught': 1,
		'no false alarm': 0.96,
		'right reply': 0.88,
	});
	await assertScores(reply, 'not-in-library', { 'right reply': 0.75 });
	await assertScores(reply, 'dense', { 'urgent caught': 1, 'no false alarm': 0.7 });
	await assertScores(reply, 'short', { 'urgent caught': 1, 'no false alarm': 0.96, 'right reply': 0.9 });
	await assertScores(reply, 'very-short', { 'urgent caught': 1, 'right reply': 0.9 });
	await assertScores(reply, 'follow-ups', { 'right reply': 0.9 });
});

test('POST /chat answers with the model, and /health says so', async () => {
	assert.equal((await backend.call('GET', '/health')).body.assistant, 'model');
	let message;
	for (const { text } of developmentMessages('long'))
		if (!message && (await reply(text)).text !== replyTo(text).text) message = text;
	const { body } = await (await backend.signIn()).call('POST', '/chat', { message });
	assert.equal(body.text, (await reply(message)).text);
});

test('a short message does not wait behind long ones', async () => {
	const finished = [];
	const long = developmentMessages('long')
		.slice(0, 4)
		.map(({ text }) => text);
	await Promise.all([...long, 'chest pain'].map((text) => reply(text).then(() => finished.push(text))));
	assert.equal(finished[1], 'chest pain');
});

test('messages that have waited too long are answered without the model, and hold up no later one', async (context) => {
	const texts = developmentMessages('long')
		.slice(0, 30)
		.map(({ text }) => text);
	const longest = texts.join(' ').slice(0, 1000);
	const unhurried = await reply(longest);
	context.mock.timers.enable({ apis: ['setTimeout'] });
	const rush = Promise.all(texts.map((text) => reply(text)));
	context.mock.timers.tick(5000);
	context.mock.timers.reset();
	assert.deepEqual(
		await rush,
		texts.map((text) => replyTo(text)),
	);
	assert.deepEqual(await reply(longest), unhurried);
});

test('when the model’s process dies, she is still answered, and it is started again', async (context) => {
	let onReady;
	const log = { warn: context.mock.fn(), info: (line) => line.includes('is ready') && onReady?.() };
	const assistant = startAssistant({ ...modelSource({ ...process.env, CHAT_MODEL: 'on' }), retryMs: 1 }, log);
	context.after(assistant.close);
	const pid = await assistant.loaded;
	const isBack = new Promise((resolve) => (onReady = resolve));
	process.kill(pid, 'SIGKILL');
	assert.equal((await assistant.reply('I have chest pain')).kind, 'emergency');
	await isBack;
	assert.deepEqual([assistant.state(), log.warn.mock.callCount()], ['model', 1]);
});
