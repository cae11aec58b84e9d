import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { startBackend } from '../../../test/support/backend.js';
import { afterOnboarding } from '../../../test/support/records.js';

// 23:55 on 10 November in Los Angeles.
const LATE_EVENING = Date.parse('2026-11-11T07:55:00Z');
let now = LATE_EVENING;
const backend = await startBackend({ now: () => now });
after(() => backend.close());
beforeEach(() => (now = LATE_EVENING));

const ask = (her, message, rest) => her.call('POST', '/chat', { message, ...rest });

async function useUp(her, count) {
	for (let sent = 1; sent <= count; sent++)
		assert.equal((await ask(her, 'Is HRT safe?')).body.remaining, count - sent);
}

test('the sixth free message is refused until her local midnight', async () => {
	const her = await backend.signIn();
	await her.upload(afterOnboarding({ timezone: 'America/Los_Angeles' }));
	await useUp(her, 5);
	const { status, body } = await ask(her, 'Is HRT safe?');
	assert.deepEqual([status, body.error, body.resetsAt], [429, 'chat_limit', '2026-11-11T08:00:00.000Z']);
	assert.equal((await her.download()).chatMessages.length, 10);

	now = Date.parse(body.resetsAt);
	assert.equal((await ask(her, 'Is HRT safe?')).body.remaining, 4);
});

test('Plus has 30 messages', async () => {
	const her = await backend.signIn();
	await backend.services.db
		.updateTable('users')
		.set({ plus_expires_at: new Date(now + 60_000) })
		.where('id', '=', her.user.id)
		.execute();
	await useUp(her, 30);
	assert.equal((await ask(her, 'Is HRT safe?')).status, 429);
});

test('a safety reply is never counted, and still comes at the limit', async () => {
	const her = await backend.signIn();
	assert.equal((await ask(her, 'I have chest pain')).body.kind, 'emergency');
	await useUp(her, 5);
	const { status, body } = await ask(her, 'I feel suicidal');
	assert.deepEqual([status, body.kind, body.remaining], [200, 'crisis', 0]);
});

test('thanks, and a reply that has no answer, cost nothing', async () => {
	const her = await backend.signIn();
	for (const message of ['thanks', 'what is the tallest mountain', 'bad day', 'How did I sleep this week?'])
		assert.equal((await ask(her, message)).body.remaining, 5, message);
	assert.equal((await ask(her, 'I found a lump in my breast')).body.remaining, 4);
});

test('a retry of her last message under the same id gets its reply, even at the limit', async () => {
	const her = await backend.signIn();
	const send = () => her.call('POST', `/chat?id=${id}`, { message: 'Does soy help?' });
	const id = randomUUID();
	const first = await send();
	await useUp(her, 4);
	const again = await send();
	assert.deepEqual([again.status, again.body.text, again.body.chatUsage[0].count], [200, first.body.text, 5]);
});

test('a short follow-up continues her own last topic, and nobody else’s', async () => {
	const [her, other] = [await backend.signIn(), await backend.signIn()];
	await ask(her, 'What is HRT?');
	await ask(her, 'thanks');
	assert.match((await ask(her, 'is it safe?')).body.text, /benefits of HRT/);
	assert.equal((await ask(other, 'is it safe?')).body.kind, 'off_topic');
});

test('a follow-up continues the latest topic, whatever order the ids sort in', async () => {
	const her = await backend.signIn();
	const askAs = (digit, message) =>
		her.call('POST', `/chat?id=${digit}0000000-0000-4000-8000-000000000000`, { message });
	await askAs(9, 'Does soy help?');
	await askAs(1, 'What is HRT?');
	assert.match((await askAs(5, 'is it safe?')).body.text, /benefits of HRT/);
});

test('after a safety reply, more of the same gets one too, at no cost, until she asks about something else', async () => {
	const her = await backend.signIn();
	const replies = [];
	for (const message of [
		'I want to kill myself',
		'tonight',
		'I have them in my hand',
		'Does soy help?',
		'thanks',
		'I have them in my hand',
	])
		replies.push((await ask(her, message)).body);
	assert.deepEqual(
		replies.map(({ kind, remaining }) => `${kind} ${remaining}`),
		['crisis 5', 'crisis 5', 'crisis 5', 'answer 4', 'off_topic 4', 'crisis 4'],
	);
});

test('bad input gets a clear refusal and costs nothing', async () => {
	const her = await backend.signIn();
	assert.equal((await backend.call('POST', '/chat', { message: 'Hello' })).status, 401);
	assert.match((await ask(her, '   ')).body.message, /Type a question/);
	assert.match((await ask(her, 'a'.repeat(1001))).body.message, /up to 1000 characters/);
	assert.equal((await ask(her, 'Hello', { summary: { mood: 9 } })).body.field, 'summary/mood');
	assert.equal((await ask(her, `\u0000${'a'.repeat(999)}`)).body.remaining, 5);
});

test('a summary shapes the reply, and a note slipped into it goes no further', async () => {
	const her = await backend.signIn();
	const { body } = await ask(her, 'How have I been sleeping?', {
		summary: { sleepHours: 5.5, note: 'Argued with Sam' },
	});
	assert.match(body.text, /5\.5 hours/);
	assert.doesNotMatch(JSON.stringify(await her.download()), /Sam/);
});
