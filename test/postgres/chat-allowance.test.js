import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startBackend } from '../support/backend.js';

const backend = await startBackend();
after(() => backend.close());

async function race(path) {
	const her = await backend.signIn();
	const replies = await Promise.all(
		Array.from({ length: 25 }, () => her.call('POST', path, { message: 'Is HRT safe?' })),
	);
	const { chatUsage, chatMessages } = await her.download();
	const withStatus = (wanted) => replies.filter(({ status }) => status === wanted).length;
	return {
		answered: withStatus(200),
		refused: withStatus(429),
		counted: chatUsage[0].count,
		stored: chatMessages.length,
	};
}

test('of 25 messages sent at once, exactly 5 are answered', async () => {
	assert.deepEqual(await race('/chat'), { answered: 5, refused: 20, counted: 5, stored: 10 });
});

test('25 copies of one message sent at once are counted once', async () => {
	assert.deepEqual(await race(`/chat?id=${randomUUID()}`), {
		answered: 25,
		refused: 0,
		counted: 1,
		stored: 2,
	});
});
