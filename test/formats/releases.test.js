import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { after, test } from 'node:test';
import { reportHtml } from '@evenkeel/core/reports/html';
import { layOutReport } from '@evenkeel/core/reports/layOut';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { sql } from 'kysely';
import { httpClient, startBackend } from '../support/backend.js';
import { openTestDatabase } from '../support/database.js';
import { DRAFT, FIXTURES, FROZEN_SERVER, openPhone, UNSYNCED_DATE } from './frozen.js';

/** Every frozen record is there with every field as it was. A later release may have added fields. */
function assertWhole(records, frozen) {
	assert.ok(frozen.length > 0);
	assert.equal(records.length, frozen.length);
	for (const fields of frozen) {
		const record = records.find(({ id }) => id === fields.id);
		assert.deepEqual(record, { ...record, ...fields });
	}
}

/** The records that remain once some changes, which may be deletions, have been made to them. */
const withChanges = (records, changes = []) =>
	[...new Map([...records, ...changes].map((record) => [record.id, record])).values()].filter(
		({ deleted }) => !deleted,
	);

for (const version of readdirSync(FIXTURES)) {
	const read = (name) => readFileSync(path.join(FIXTURES, version, name), 'utf8');
	const phone = JSON.parse(read('phone.json'));
	const exported = JSON.parse(read('export.json'));
	const entities = Object.keys(ENTITIES).filter((name) => name in exported);

	const database = await openTestDatabase();
	await sql.raw(read('database.sql')).execute(database.db);
	const backend = await startBackend({ ...FROZEN_SERVER, database });
	after(backend.close);
	const exportNow = async () => (await httpClient(backend.url, phone.tokens.token)('GET', '/export')).body;

	test(`the database of ${version} opens whole, with her session`, async () => {
		const held = await exportNow();
		assertWhole([held.user], [exported.user]);
		for (const entity of entities) assertWhole(held[entity], exported[entity]);
		assert.equal((await backend.call('POST', '/auth/refresh', phone.tokens)).status, 200);
	});

	test(`the phone store of ${version} opens whole, and uploads what was waiting`, async () => {
		const { diary, sync } = await openPhone(backend, phone);
		assertWhole(await diary.read('user'), [exported.user]);
		const assertUpToDate = (entity, records) =>
			assertWhole(
				records.filter(({ id }) => id !== UNSYNCED_DATE),
				withChanges(exported[entity], phone.waiting?.[entity]),
			);
		for (const entity of entities) assertUpToDate(entity, await diary.read(entity));
		assert.deepEqual(await diary.local.get(DRAFT.name), DRAFT.value);

		await sync();
		const held = await exportNow();
		for (const entity of entities) assertUpToDate(entity, held[entity]);
		assert.equal(held.checkIns.find(({ id }) => id === UNSYNCED_DATE).note, 'Saved offline');
	});

	test(`the export file of ${version} restores whole, and its report still prints`, () => {
		const restored = readDiaryFile(read('export.json'));
		for (const entity of entities.filter((name) => ENTITIES[name].hers && name !== 'imports')) {
			assertWhole(
				restored[entity],
				exported[entity].map(({ updatedAt, ...content }) => content),
			);
		}
		assert.match(reportHtml(layOutReport(exported.reports[0], String), 'report'), /Is this usual\?/);
	});
}
