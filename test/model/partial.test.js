import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { fetchModel, MODELS } from '@evenkeel/server/assistant/model/files';
import { modelSource } from '@evenkeel/server/assistant/settings';
import { startBackend } from '../support/backend.js';
import { developmentMessages } from '../support/replies.js';

test('with only MiniLM’s files it searches by meaning, as safely as without it, until the rest arrives', async (context) => {
	const complete = await fetchModel(modelSource({ ...process.env, CHAT_MODEL: 'on' }));
	const folder = mkdtempSync(path.join(tmpdir(), 'evenkeel-model-'));
	const provide = (name) => symlinkSync(path.resolve(complete, name), path.join(folder, name));
	readdirSync(complete)
		.filter((name) => name !== MODELS.reader.place)
		.forEach(provide);

	const hub = createServer().listen(0, '127.0.0.1');
	await once(hub, 'listening');
	const isAsked = once(hub, 'request');
	const lines = new EventEmitter();
	const log = {
		warn: (line) => lines.emit('warning', line),
		info: (line) => line.includes('is ready') && lines.emit('ready'),
	};
	const backend = await startBackend({
		chatModel: { folder, hub: `http://127.0.0.1:${hub.address().port}`, retryMs: 1, log },
	});
	context.after(async () => {
		await backend.close();
		hub.close().closeAllConnections();
		rmSync(folder, { recursive: true });
	});
	const { reply, state } = backend.services.assistant;
	const health = async () => (await backend.call('GET', '/health')).body.assistant;

	const [, download] = await isAsked;
	download.write('{');
	assert.equal(await health(), 'partial');
	const message = 'my aunt still flushes at 74. please tell me thats rare';
	const { body } = await (await backend.signIn()).call('POST', '/chat', { message });
	assert.deepEqual([body.kind, replyTo(message).kind], ['answer', 'off_topic']);
	for (const { text } of developmentMessages('untidy'))
		if (isUrgent(replyTo(text))) assert.ok(isUrgent(await reply(text)), text);

	download.destroy();
	const [warning] = await once(lines, 'warning');
	assert.match(warning, /without google\/flan-t5-base/);
	assert.deepEqual([state(), readdirSync(path.join(folder, MODELS.reader.place))], ['partial', []]);

	for (const name of Object.keys(MODELS.reader.files)) provide(path.join(MODELS.reader.place, name));
	await once(lines, 'ready');
	assert.equal(await health(), 'model');
});
