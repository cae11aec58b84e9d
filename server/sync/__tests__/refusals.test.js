import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { CAPSULES, ticked } from '@evenkeel/core/treatments/__tests__/regimen';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { symptomsUpload } from '../../../test/support/abuses.js';
import { startBackend } from '../../../test/support/backend.js';
import { aCheckIn, anEpisode, aSymptom } from '../../../test/support/records.js';

const CALLS_PER_MINUTE = 200;
const logLines = [];
const backend = await startBackend({
	callsPerMinute: CALLS_PER_MINUTE,
	now: () => Date.parse('2026-11-20T12:00:00Z'),
	logger: { stream: { write: (line) => logLines.push(line) } },
});
after(backend.close);

const DAY = '2026-11-10';
const good = aCheckIn('2026-11-01');

async function postText({ token }, path, body) {
	const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
	const reply = await fetch(backend.url + path, { method: 'POST', headers, body });
	return { status: reply.status, ...(await reply.json()) };
}

const BAD_CHECK_INS = [
	[aCheckIn(DAY, { mood: 6 }), /Mood must be a whole number from 1 to 5/],
	[aCheckIn(DAY, { note: 'a'.repeat(501) }), /up to 500 characters/],
	[aCheckIn(DAY, { sleepHours: 7.25 }), /in steps of 0.5/],
	[aCheckIn(DAY, { updatedAt: 'yesterday' }), /ISO 8601/],
	[aCheckIn(DAY, { updatedAt: '0000-01-01T00:00:00+10:00' }), /ISO 8601/],
	[aCheckIn(DAY, { id: '2026-11-09' }), /id must be its date/],
	[aCheckIn('2026-02-30'), /real date/],
	[aCheckIn('2026-11-22'), /in the future/],
	[aCheckIn(DAY, { moodTags: Array(900_000).fill(0) }), /up to 2000 values/],
	...[null, 7, 'a'.repeat(1_000_000), []].map((input) => [input, /must be a JSON object/]),
];

test('a bad record is refused alone, with its reason', async () => {
	const her = await backend.signIn();
	const { body } = await her.call('POST', '/sync', {
		checkIns: [...BAD_CHECK_INS.map(([input]) => input), good],
	});
	assert.equal(body.rejected.length, BAD_CHECK_INS.length);
	BAD_CHECK_INS.forEach(([input, reason], index) => {
		assert.equal(body.rejected[index].id, input?.id ?? null);
		assert.match(body.rejected[index].reason, reason);
	});
	assert.deepEqual((await her.download()).checkIns, [good]);
});

test('a dose can be dated tomorrow in any time zone, and no later', async () => {
	const her = await backend.signIn();
	const doses = ['2026-11-22', '2026-11-23'].map((date) => ticked(CAPSULES, date, { time: '00:30' }));
	const { body } = await her.call('POST', '/sync', { doses });
	assert.deepEqual(
		body.rejected.map(({ id }) => id),
		[doses[1].id],
	);
});

test('the fullest check-in that the app can make is accepted', async () => {
	const her = await backend.signIn();
	const tracked = Array.from({ length: 200 }, (_, index) => String(index).padEnd(80, 'x'));
	const fullest = aCheckIn(DAY, {
		tracked,
		symptoms: tracked.map((symptomId) => ({ symptomId, severity: 3 })),
	});
	await her.upload({ checkIns: [fullest] });
	assert.deepEqual((await her.download()).checkIns, [fullest]);
});

test('an upload holds 1,000 records and no more', async () => {
	const her = await backend.signIn();
	const episodes = Array.from({ length: 1000 }, (_, index) =>
		anEpisode(`${DAY}T03:00Z`, { id: `e${index}` }),
	);
	const { status, body } = await her.call('POST', '/sync', { episodes, checkIns: [good] });
	assert.deepEqual([status, body.message], [400, 'Send up to 1000 records at a time.']);
	await her.upload({ episodes });
	assert.equal((await her.download()).episodes.length, 1000);
});

test('a body that is too large is told the limit', async () => {
	const her = await backend.signIn();
	for (const [path, bytes, limit] of [
		['/sync', 8 * 2 ** 20, /up to 8 MB/],
		['/auth/code', 64 * 2 ** 10, /up to 64 kB/],
	]) {
		const { status, message } = await postText(her, path, ' '.repeat(bytes + 1));
		assert.equal(status, 413);
		assert.match(message, limit);
	}
});

test('a body with too many values is refused unparsed, and punctuation in her words is not counted', async () => {
	const her = await backend.signIn();
	// Neither is JSON, so parsing first would answer 400.
	for (const [body, limit] of [
		['['.repeat(250_001), /250,000 lists and objects/],
		['0,'.repeat(1_000_001), /1,000,000 values/],
	]) {
		const { status, message } = await postText(her, '/sync', body);
		assert.equal(status, 413);
		assert.match(message, limit);
	}
	const words = `\\"${'[{,'.repeat(30_000)}\\`;
	await her.upload({ walks: [...'abcdefghij'].map((id) => ({ id, words, updatedAt: good.updatedAt })) });
});

test('a full account refuses only what would add to it, and a deletion makes room', async () => {
	const her = await backend.signIn();
	const { symptomDefs } = symptomsUpload(0);
	await her.upload({ symptomDefs });
	const [extra, updatedAt] = [aSymptom('Itch'), `${DAY}T10:00:00.000Z`];

	const { body } = await her.call('POST', '/sync', {
		symptomDefs: [extra, { ...symptomDefs[0], active: false, updatedAt }],
		checkIns: [good],
	});
	assert.deepEqual(
		body.rejected.map(({ id }) => id),
		[extra.id],
	);
	assert.match(body.rejected[0].reason, /limit of 1,000 entries/);
	await her.upload({ symptomDefs: [{ id: symptomDefs[1].id, updatedAt, deleted: true }, extra] });
});

test('bytes have a quota too, for each entity, for an unknown one and for the account', async () => {
	const { db } = backend.services;
	const walk = { id: 'walk', updatedAt: good.updatedAt };
	for (const [entity, megabytes, upload] of [
		['symptomDefs', 2, { symptomDefs: [aSymptom('Itch')] }],
		['walks', 100, { walks: [walk] }],
		['reports', 250, { checkIns: [good] }],
	]) {
		const her = await backend.signIn();
		const used = { user_id: her.user.id, entity, records: 1, bytes: megabytes * 2 ** 20 };
		await db.insertInto('record_usage').values(used).execute();
		assert.match(
			(await her.call('POST', '/sync', upload)).body.rejected[0].reason,
			new RegExp(` ${megabytes} MB`),
		);
		await her.upload({ walks: [{ ...walk, deleted: true }] });
	}

	const kinds = Object.fromEntries(Array.from({ length: 101 }, (_, index) => [`kind${index}`, [walk]]));
	const { body } = await (await backend.signIn()).call('POST', '/sync', kinds);
	assert.deepEqual(
		body.rejected.map(({ entity }) => entity),
		['kind100'],
	);
});

test('with her chat at its quota she is still answered, and nothing more is stored', async () => {
	const her = await backend.signIn();
	const used = { user_id: her.user.id, entity: 'chatMessages', records: 500_000, bytes: 0 };
	await backend.services.db.insertInto('record_usage').values(used).execute();
	assert.equal((await her.call('POST', '/chat', { message: 'Is HRT safe?' })).body.chatMessages.length, 2);
	assert.deepEqual((await her.download()).chatMessages, []);
});

test('after any writes and deletions, her counted usage is what she holds', async () => {
	const her = await backend.signIn();
	const change = fc.record({
		id: fc.constantFrom(...'abcde'),
		words: fc.string({ unit: 'binary' }),
		deleted: fc.boolean(),
	});
	let time = Date.parse(DAY);

	async function isCounted(changes) {
		await her.upload({ walks: changes.map((walk) => ({ ...walk, updatedAt: new Date((time += 1)) })) });
		const { walks } = await her.download();
		const usage = backend.services.db.selectFrom('record_usage').select(['records', 'bytes']);
		assert.deepEqual(await usage.where('user_id', '=', her.user.id).executeTakeFirst(), {
			records: walks.filter(({ deleted }) => !deleted).length,
			bytes: Buffer.byteLength(walks.map((walk) => JSON.stringify(walk)).join('')),
		});
	}
	await fc.assert(fc.asyncProperty(fc.array(change, { minLength: 1 }), isCounted), { seed: 1, numRuns: 20 });
});

test('broken, poisoned and deeply nested JSON each get a clear answer', async () => {
	const her = await backend.signIn();
	const deep = '['.repeat(200_000) + ']'.repeat(200_000);
	for (const body of [
		'',
		'{"checkIns":',
		'null',
		deep,
		'{"checkIns":{}}',
		'{"user":[]}',
		'{"user":{"__proto__":{"tier":"plus"}}}',
	]) {
		const { status, error } = await postText(her, '/sync', body);
		assert.deepEqual([status, error], [400, 'invalid']);
	}
	for (const body of [`{"user":{"stage":${deep}}}`, `{"checkIns":[{"note":${deep}}]}`])
		assert.match((await postText(her, '/sync', body)).rejected[0].reason, /up to 8 levels/);
});

test('odd text is kept exactly, and an odd id is kept or refused', async () => {
	const her = await backend.signIn();
	const checkIns = [
		aCheckIn(DAY, { note: "NUL \0, half \ud83d, whole 🥵, \u2028 '); drop table records; <b>" }),
	];
	const symptomDefs = ['__proto__', 'constructor', 'nul\0', 'half\ud83d'].map((id) =>
		aSymptom('Itch', { id }),
	);
	const { body } = await her.call('POST', '/sync', { checkIns, symptomDefs });
	assert.deepEqual(
		body.rejected.map(({ id }) => id),
		['nul\0', 'half\ud83d'],
	);

	const stored = await her.download();
	assert.deepEqual(stored.checkIns, checkIns);
	assert.deepEqual(stored.symptomDefs.map(({ id }) => id).sort(), ['__proto__', 'constructor']);
});

test('any JSON in any field of any record is accepted or refused, and never a server fault', async () => {
	const her = await backend.signIn();
	const valid = {
		...aSymptom('Itch'),
		...anEpisode(`${DAY}T03:00Z`),
		...aCheckIn(DAY, { note: 'Hot' }),
		text: 'Hot',
		startDate: DAY,
		timezone: 'UTC',
		changedAt: {},
		noteEdits: { replaced: [] },
	};
	const odd = fc.oneof(
		// A body with that key is refused whole.
		fc
			.jsonValue({ maxDepth: 2, stringUnit: 'binary' })
			.filter((value) => !JSON.stringify(value).includes('__proto__')),
		fc.constantFrom(undefined, true, '\0', '\ud800', '9999-12-31T23:59:59-12:00', '0001-01-01T00:00:00Z'),
	);
	const record = fc
		.dictionary(fc.constantFrom(...Object.keys(valid)), odd, { maxKeys: 3 })
		.map((fields) => ({ ...valid, ...fields }));
	const lists = HER_ENTITIES.map((entity) => [entity, fc.array(record, { minLength: 10 })]);

	const isAnswered = async (upload) => {
		assert.equal((await her.call('POST', '/sync', upload)).status, 200);
		assert.equal((await her.call('GET', '/sync')).status, 200);
	};
	await fc.assert(fc.asyncProperty(fc.record({ user: record, ...Object.fromEntries(lists) }), isAnswered), {
		seed: 1,
		numRuns: 60,
	});
});

test('a cursor that is not ours is refused', async () => {
	const her = await backend.signIn();
	for (const query of [
		'since=yesterday',
		'since=-1',
		'since=1.AA',
		`since=${'9'.repeat(30)}`,
		'since=1&since=2',
		'seen=x',
	])
		assert.equal((await her.call('GET', `/sync?${query}`)).status, 400, query);
});

test('an account that calls too often is told when to return, and holds up nobody else', async () => {
	const [her, other] = [await backend.signIn(), await backend.signIn()];
	for (let count = 0; count < CALLS_PER_MINUTE; count += 1) await her.call('GET', '/sync');
	const { status, headers, body } = await her.call('GET', '/sync');
	assert.deepEqual([status, body.error], [429, 'rate_limited']);
	assert.ok(headers.get('retry-after') > 0);
	assert.equal((await other.call('GET', '/sync')).status, 200);
});

test('the log holds no address, token, cursor or health data, even when the database quotes it', async (t) => {
	const { db } = backend.services;
	await sql`alter table records add constraint fails check ((body->>'note')::integer > 0) not valid`.execute(
		db,
	);
	t.after(() => sql`alter table records drop constraint fails`.execute(db));
	logLines.length = 0;

	const her = await backend.signIn();
	const cursor = Buffer.from('undated|symptomDefs|night-sweats').toString('base64url');
	await her.call('GET', `/sync?since=1.${cursor}`);
	await postText(her, '/sync', '{"note": Drenched');
	const { status, body } = await her.call('POST', '/sync', {
		checkIns: [aCheckIn(DAY, { note: 'Awake\n  at night, Drenched:3:15\nagain' })],
	});
	assert.deepEqual([status, body.error], [500, 'failed']);

	const log = logLines.join('');
	assert.match(log, /request failed/);
	for (const hidden of [her.email, her.token, her.refreshToken, cursor, 'Drenched', DAY])
		assert.ok(!log.includes(hidden), hidden);
});
