// Writes this version's fixtures, through the real store and server. Run it as `npm run freeze`.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { addDays } from '@evenkeel/core/dates';
import { runNightly } from '@evenkeel/server/patterns/nightly';
import { inProject } from '../../dev/paths.js';
import { startBackend } from '../support/backend.js';
import { openTestDatabase } from '../support/database.js';
import { askForReport, verify } from '../support/paying.js';
import { aCheckIn, afterOnboarding, anEpisode, aSymptom } from '../support/records.js';
import { DRAFT, FIXTURES, FROZEN_SERVER, openPhone, UNSYNCED_DATE } from './frozen.js';

const folder = path.join(FIXTURES, JSON.parse(readFileSync(inProject('package.json'))).version);
// Fails if this version is frozen already.
mkdirSync(folder);

const checkIns = Array.from({ length: 10 }, (_, index) =>
	aCheckIn(addDays('2026-12-02', -index), {
		sleepQuality: index === 2 ? 4 : 2,
		sleepHours: 6.5,
		moodTags: ['anxious'],
		symptoms: [{ symptomId: aSymptom('Fatigue légère').id, severity: 1 + (index % 3) }],
		lateEvening: true,
		...(index > 6 && { period: true, flow: 'heavy', note: 'Hot, then "cold"\n=and again' }),
	}),
);
const episodes = [
	anEpisode('2026-11-30T03:10Z', { source: 'widget', cooldownCompleted: true, afterRating: 2 }),
	anEpisode('2026-12-01T12:00Z', { type: 'anxiety', timeUnknown: true }),
];
const gel = {
	id: 'gel',
	name: 'Gel',
	kind: 'hormone',
	dose: 'One pump',
	startDate: '2026-10-01',
	doseChanges: [{ date: '2026-11-15', dose: 'Two pumps' }],
};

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
await diary.updateProfile({
	stage: 'perimenopause',
	hasPeriods: true,
	reminderTime: '20:00',
	medicalContext: ['migraineWithAura'],
});
await diary.save('symptomDefs', [...afterOnboarding().symptomDefs, aSymptom('Fatigue légère')]);
await diary.save('checkIns', checkIns);
await diary.remove('checkIns', checkIns.slice(-1));
await diary.save('episodes', episodes);
await diary.save('treatments', [gel]);
await diary.save('savedNotes', [{ id: 'lost', date: '2026-12-01', text: 'From her other phone' }]);
await sync();

await verify(her, await backend.storeToken('report_single'));
await askForReport(her, { concern: 'Sleep', questions: ['Is this usual?'] });
await verify(her, await backend.storeToken('plus_month'), 'plus_month');
await her.call('POST', '/chat', { message: 'What helps with hot flashes?' });
await runNightly(backend.services);
await sync();
await diary.save('checkIns', [aCheckIn(UNSYNCED_DATE, { note: 'Saved offline' })]);
await diary.local.set(DRAFT.name, DRAFT.value);

const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', database.url], {
	encoding: 'utf8',
});
const asJson = (value) => `${JSON.stringify(value, null, '\t')}\n`;
const files = {
	// Without its comments, psql commands and session settings, any client can load the dump.
	'database.sql': dump.replace(/^(--|\\|SET |SELECT pg_catalog\.set_config).*\n|^\n/gm, ''),
	'phone.json': asJson({ ...phone, storage: Object.fromEntries(storage.values) }),
	'export.json': asJson((await her.call('GET', '/export')).body),
};
for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
await backend.close();
