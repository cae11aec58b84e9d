import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { httpClient, startBackend } from '../support/backend.js';
import { openTestDatabase } from '../support/database.js';
import { anEpisode } from '../support/records.js';

const WRITERS = 12;
const UPLOADS_EACH = 50;
const RECORDS_EACH = 5;
const TOTAL = WRITERS * UPLOADS_EACH * RECORDS_EACH;

const secret = 'shared by every process';
const database = await openTestDatabase();
const backend = await startBackend({ database, secret });
after(backend.close);

async function startProcess(t, token) {
	const child = fork(new URL('../support/serverProcess.js', import.meta.url), [database.url, secret], {
		execArgv: [],
	});
	t.after(() => child.kill('SIGKILL'));
	const [url] = await once(child, 'message');
	return { child, call: httpClient(url, token) };
}

test('two processes take writes at once while one is killed, and a polling reader misses nothing', async (t) => {
	const { token } = await backend.signIn();
	const [doomed, survivor] = await Promise.all([startProcess(t, token), startProcess(t, token)]);
	const acknowledged = [];
	let cutOff = 0;

	/** Calls the two in turn, and the survivor when the other does not answer, as a load balancer would. */
	function call(turn, ...request) {
		if (turn % 2 || doomed.child.killed) return survivor.call(...request);
		return doomed.call(...request).catch(() => {
			cutOff += 1;
			return survivor.call(...request);
		});
	}

	async function write(_, writer) {
		for (let upload = 0; upload < UPLOADS_EACH; upload += 1) {
			const ids = Array.from({ length: RECORDS_EACH }, (__, index) => `${writer}-${upload}-${index}`);
			const episodes = ids.map((id) => anEpisode('2020-01-01T03:00Z', { id }));
			assert.deepEqual((await call(writer, 'POST', '/sync', { episodes })).body, { rejected: [] });
			if (acknowledged.push(...ids) === TOTAL / 2) doomed.child.kill('SIGKILL');
		}
	}

	const read = [];
	let { since } = (await survivor.call('GET', '/sync')).body;
	let isWriting = true;

	async function poll() {
		for (let turn = 0, isDone = false; !isDone; turn += 1) {
			const wasWriting = isWriting;
			const { body: page } = await call(turn, 'GET', `/sync?since=${since}`);
			read.push(...page.episodes.map(({ id }) => id));
			({ since } = page);
			isDone = !wasWriting && !page.more;
		}
	}

	await Promise.all([
		poll(),
		Promise.all(Array.from({ length: WRITERS }, write)).finally(() => (isWriting = false)),
	]);
	assert.ok(cutOff > 0, 'The kill cut off no request');
	assert.equal(acknowledged.length, TOTAL);
	assert.deepEqual(read.sort(), acknowledged.sort());
});
