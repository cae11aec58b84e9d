// Writes this version's fixtures, through the real store and server. Run it as `npm run freeze`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { aboutEntity, ENTITIES } from '@evenkeel/core/sync/entities';
import { planImport } from '@evenkeel/core/transfer/planImport';
import { readDiaryFile } from '@evenkeel/core/transfer/readDiaryFile';
import { runNightly } from '@evenkeel/server/patterns/nightly';
import { readEntities } from '@/services/transfer/readEntities';
import { saveImport } from '@/services/transfer/saveImport';
import { undoImport } from '@/services/transfer/undoImport';
import { inProject } from '../../dev/paths.js';
import { startBackend } from '../support/backend.js';
import { openTestDatabase } from '../support/database.js';
import { askForReport, verify } from '../support/paying.js';
import { aCheckIn } from '../support/records.js';
import { aDose, PROFILE, RECORDS, SPREADSHEET } from './everyField.js';
import { DRAFT, FIXTURES, FROZEN_SERVER, openPhone, UNSYNCED_DATE } from './frozen.js';

const folder = path.join(FIXTURES, JSON.parse(readFileSync(inProject('package.json'))).version);

const ignore = () => {};

/** The entities and fields that no record in an export holds. */
const missingFrom = (exported) =>
	['user', ...Object.keys(ENTITIES)].flatMap((entity) =>
		['id', ...Object.keys(aboutEntity(entity).schema?.().shape ?? {})]
			.filter((field) => !['changedAt', 'deleted'].includes(field))
			.filter((field) => ![exported[entity]].flat().some((record) => (record[field] ?? null) !== null))
			.map((field) => `${entity}.${field}`),
	);

const database = await openTestDatabase();
const backend = await startBackend({ ...FROZEN_SERVER, database });
const her = await backend.signIn('her@example.com');
const phone = {
	userId: her.user.id,
	tokens: { token: her.token, refreshToken: her.refreshToken },
	storage: {},
};
const { diary, storage, sync } = await openPhone(backend, phone);

await diary.receive({ user: her.user });
await diary.updateProfile(PROFILE);
for (const [entity, records] of Object.entries(RECORDS)) await diary.save(entity, records);
await diary.remove('checkIns', RECORDS.checkIns.slice(-1));
const hers = await readEntities(diary, await diary.entities(), ignore);
const importSheet = (text) =>
	saveImport(diary, planImport(readDiaryFile(text, hers), hers), ignore, 'diary.csv');
await importSheet(SPREADSHEET);
await undoImport(diary, (await importSheet('Date,Mood\n2026-10-06,2')).record, ignore);
await sync();

await verify(her, await backend.storeToken('report_single'));
await askForReport(her, { purpose: 'review', concern: 'Sleep', questions: ['Is this usual?'] });
await verify(her, await backend.storeToken('plus_month'), 'plus_month');
await her.call('POST', '/chat', { message: 'What helps with hot flashes?' });
await runNightly(backend.services);
await sync();

await diary.save('checkIns', [aCheckIn(UNSYNCED_DATE, { note: 'Saved offline' })]);
// A new record, an edit of one answer and a deletion, none of which the server has.
const waiting = {
	doses: await diary.save('doses', [aDose('patch', { date: '2026-12-03', time: '08:00' })]),
	checkIns: await diary.update('checkIns', RECORDS.checkIns[0], { timesWoken: 5 }),
	measurements: await diary.remove('measurements', RECORDS.measurements.slice(-1)),
};
await diary.local.set(DRAFT.name, DRAFT.value);

const { body: exported } = await her.call('GET', '/export');
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', database.url], {
	encoding: 'utf8',
});
await backend.close();
const missing = missingFrom(exported);
if (missing.length > 0) throw new Error(`Add these to everyField.js: ${missing.join(', ')}`);

const asJson = (value) => `${JSON.stringify(value, null, '\t')}\n`;
const files = {
	// Without its comments, psql commands and session settings, any client can load the dump.
	'database.sql': dump.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n|^\n/gm, ''),
	'phone.json': asJson({ ...phone, waiting, storage: Object.fromEntries(storage.values) }),
	'export.json': asJson(exported),
};
// Fails if this version is frozen already.
mkdirSync(folder);
for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
