import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fetchPart, MODELS } from '../model/files.js';
import { startAssistant } from '../startAssistant.js';

const HUBS = {
	'refuses the model': [(response) => response.writeHead(403).end(), /answered 403/],
	'sends another file': [(response) => response.end('{}'), /not the pinned one/],
	'hangs up': [(response) => response.destroy(), /without its model/],
};

for (const [name, [respond, warning]] of Object.entries(HUBS)) {
	test(`when the hub ${name}, nothing is kept, the log says so, and she is still answered`, async (context) => {
		const asked = [];
		const hub = createServer((request, response) => {
			asked.push(request.url);
			respond(response);
		}).listen(0, '127.0.0.1');
		await once(hub, 'listening');
		const folder = mkdtempSync(path.join(tmpdir(), 'evenkeel-model-'));
		const log = { warn: context.mock.fn() };
		const assistant = startAssistant({ folder, hub: `http://127.0.0.1:${hub.address().port}` }, log);
		context.after(() => {
			assistant.close();
			hub.close().closeAllConnections();
			rmSync(folder, { recursive: true });
		});

		assert.equal(assistant.state(), 'loading');
		await assert.rejects(assistant.loaded);
		assert.ok(asked[0].includes(MODELS.meaning.revision));
		assert.match(log.warn.mock.calls[0].arguments[0], warning);
		assert.deepEqual([assistant.state(), readdirSync(folder)], ['fallback', []]);
		assert.equal((await assistant.reply('I have chest pain')).kind, 'emergency');
	});
}

test('a killed download’s draft is removed, and one that another server is writing is not', async (context) => {
	const folder = mkdtempSync(path.join(tmpdir(), 'evenkeel-model-'));
	context.after(() => rmSync(folder, { recursive: true }));
	const [abandoned, live, copy] = [randomUUID(), randomUUID(), 'old'].map(
		(end) => `tokenizer_config.json.${end}`,
	);
	for (const name of [abandoned, live, copy]) writeFileSync(path.join(folder, name), '');
	for (const name of [abandoned, copy]) utimesSync(path.join(folder, name), 0, 0);

	await assert.rejects(fetchPart(MODELS.meaning, { folder, hub: 'data:,' }), /not the pinned one/);
	assert.deepEqual(readdirSync(folder).sort(), [live, copy]);
});
