import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays } from '@evenkeel/core/dates';
import { savedNoteOf } from '@evenkeel/core/sync/notes';
import { sql } from 'kysely';
import { startBackend } from '../../../test/support/backend.js';
import { aCheckIn, anEpisode } from '../../../test/support/records.js';
import { createClock, MINUTE_MS } from '../../../test/support/syncServer.js';
import { authenticate } from '../../auth/sessions.js';
import { pushFew } from '../push.js';

const clock = createClock();
const backend = await startBackend({ now: clock.now, pageSize: 5 });
after(backend.close);

const DAY = '2026-11-10';
const at = (hour) => `${DAY}T${hour}:00:00.000Z`;
const serverTime = () => new Date(clock.now()).toISOString();
const version = (hour, fields) => aCheckIn(DAY, { updatedAt: at(hour), ...fields });
const deletion = (hour) => ({ id: DAY, date: DAY, updatedAt: at(hour), deleted: true });

const CONFLICTS = [
	['the later write wins', version(11, { mood: 1 }), version(10, { mood: 5 })],
	['a tie has one fixed winner', version(10, { mood: 5 }), version(10, { mood: 1 })],
	['an older copy does not undo a deletion', deletion(11), version(10)],
	['a later write undoes a deletion', version(11), deletion(10)],
	['content beats a deletion of the same instant', version(10), deletion(10)],
];

for (const [rule, winner, loser] of CONFLICTS) {
	test(`${rule}, in either order`, async () => {
		for (const order of [
			[winner, loser],
			[loser, winner],
		]) {
			const her = await backend.signIn();
			for (const checkIn of order) await her.upload({ checkIns: [checkIn] });
			const { checkIns } = await her.download();
			assert.deepEqual(
				checkIns.map(({ changedAt, ...checkIn }) => checkIn),
				[winner],
			);
		}
	});
}

test('a retry changes nothing', async () => {
	const her = await backend.signIn();
	const upload = { user: { stage: 'menopause', updatedAt: at(10) }, checkIns: [version(10)] };
	await her.upload(upload);
	const before = await her.download();
	await her.upload(upload);
	assert.deepEqual(await her.download(), before);
});

test('a deletion keeps none of the content', async () => {
	const her = await backend.signIn();
	await her.upload({
		checkIns: [version(10, { note: 'Private' }), version(11, { note: 'Private', deleted: true })],
	});
	const rows = await backend.services.db
		.selectFrom('records')
		.selectAll()
		.where('user_id', '=', her.user.id)
		.execute();
	assert.deepEqual(
		rows.map(({ body }) => body),
		[deletion(11)],
	);
	assert.doesNotMatch(JSON.stringify(rows), /Private/);
});

test('a deletion that arrived without a date takes it from the record that it beats', async () => {
	const her = await backend.signIn();
	const episode = anEpisode(at(10));
	await her.upload({ episodes: [{ id: episode.id, updatedAt: at(11), deleted: true }] });
	await her.upload({ episodes: [episode] });
	assert.deepEqual((await her.download()).episodes, [{ ...deletion(11), id: episode.id }]);
});

test('a clock years fast does not win for ever', async () => {
	const her = await backend.signIn();
	const write = (updatedAt, mood, stage) =>
		her.upload({ user: { stage, updatedAt }, checkIns: [aCheckIn(DAY, { mood, updatedAt })] });
	await write('2099-01-01T00:00:00Z', 1, 'surgical');
	clock.pass(1);
	await write(serverTime(), 4, 'menopause');
	const { user, checkIns } = await her.download();
	assert.deepEqual([checkIns[0].mood, user.stage], [4, 'menopause']);
});

test('a profile without field times wins or loses whole, also when it is an edited download', async () => {
	const her = await backend.signIn();
	await her.upload({ user: { stage: 'menopause', hasPeriods: false, updatedAt: at(11) } });
	await her.upload({ user: { stage: 'surgical', reminderTime: '08:00', updatedAt: at(10) } });
	const { user } = await her.download();
	assert.deepEqual([user.stage, user.reminderTime], ['menopause', null]);

	await her.upload({ user: { ...user, stage: 'not_sure', updatedAt: at(12) } });
	await her.upload({ user: { timezone: 'Asia/Tokyo', updatedAt: at(13) } });
	const { user: last } = await her.download();
	assert.deepEqual(
		[last.stage, last.hasPeriods, last.timezone, last.updatedAt],
		['not_sure', false, 'Asia/Tokyo', at(13)],
	);
});

const DOWNLOADS = {
	'one named answer': version(10, { mood: 2, sleepQuality: null, changedAt: { mood: at(10) } }),
	'several named answers': version(10, {
		mood: 2,
		sleepQuality: 2,
		symptoms: [{ symptomId: 'headaches', severity: 1 }],
		changedAt: { mood: at(10), sleepQuality: at('09'), symptoms: at('08') },
	}),
	'a time for the rest': version(10, { changedAt: { '*': at(10) } }),
	'only a no': { id: DAY, alcohol: false, updatedAt: at(10) },
	'no answer': { id: DAY, updatedAt: at(10) },
};

for (const [kind, first] of Object.entries(DOWNLOADS)) {
	test(`a download with ${kind} can be edited and sent back again and again`, async () => {
		const her = await backend.signIn();
		await her.upload({ checkIns: [first] });
		let [copy] = (await her.download()).checkIns;
		const edits = [{ mood: 4 }, { mood: 5 }, { alcohol: true, note: 'One' }, { note: 'Two', mood: 2 }];
		for (const [index, edit] of edits.entries()) {
			copy = { ...copy, ...edit, updatedAt: at(11 + index) };
			await her.upload({ checkIns: [copy] });
			const [stored] = (await her.download()).checkIns;
			assert.deepEqual({ ...stored, changedAt: copy.changedAt }, copy);
		}
	});
}

test('a download that is sent back can take back its last edit, and keeps what her phone changed meanwhile', async () => {
	for (const [between, alcohol] of [
		[{}, false],
		[{ changedAt: { alcohol: at(11) } }, true],
	]) {
		const her = await backend.signIn();
		await her.upload({ checkIns: [DOWNLOADS['several named answers']] });
		const [copy] = (await her.download()).checkIns;
		await her.upload({ checkIns: [{ ...copy, alcohol: true, updatedAt: at(11), ...between }] });
		await her.upload({ checkIns: [{ ...copy, alcohol: false, mood: 5, updatedAt: at(12) }] });
		const [stored] = (await her.download()).checkIns;
		assert.deepEqual([stored.mood, stored.alcohol], [5, alcohol]);
	}
});

test('a download that is sent back keeps a note that she wrote since, and not one that it held', async () => {
	const her = await backend.signIn();
	const savedTexts = async () => (await her.download()).savedNotes.map(({ text }) => text);
	await her.upload({ checkIns: [version(10, { note: 'Seen', changedAt: { '*': at(10) } })] });
	const [first] = (await her.download()).checkIns;
	await her.upload({ checkIns: [{ ...first, note: null, updatedAt: at(11) }] });
	assert.deepEqual(await savedTexts(), []);

	const [copy] = (await her.download()).checkIns;
	await her.upload({
		checkIns: [{ id: DAY, note: 'Unseen', updatedAt: at(12), changedAt: { note: at(12) } }],
	});
	await her.upload({ checkIns: [{ ...copy, sleepHours: 7, updatedAt: at(13) }] });
	assert.deepEqual(await savedTexts(), ['Unseen']);
});

test('a late patch with a fresh updatedAt erases nothing that it does not name', async () => {
	const answers = { mood: 4, period: true };
	const late = { mood: 1, updatedAt: at(12), changedAt: { mood: at(10) } };
	const after = async (...checkIns) => {
		const her = await backend.signIn();
		await her.upload({ checkIns });
		const [{ mood, period }] = (await her.download()).checkIns;
		return { mood, period };
	};
	const named = version(11, { ...answers, changedAt: { mood: at(11), period: at(11) } });
	assert.deepEqual(await after(named, version(12, { ...late, period: false })), answers);
	assert.deepEqual(await after(version(11, answers), { id: DAY, ...late }), answers);
	assert.equal((await after(version(11, answers), version(12, { ...late, period: false }))).period, true);
});

test('a deleted day takes its older saved notes, and leaves those of other days and of the course', async () => {
	const her = await backend.signIn();
	const saved = (text, hour, home) => ({ ...savedNoteOf(text, { date: DAY, ...home }), updatedAt: at(hour) });
	await her.upload({
		checkIns: [version(10)],
		savedNotes: [
			saved('Older', 10),
			saved('Newer', 12),
			saved('Course', 10, { answerId: 'worry' }),
			saved('Day before', 10, { date: addDays(DAY, -1) }),
		],
	});
	await her.upload({ checkIns: [deletion(11)] });
	const texts = (await her.download()).savedNotes.flatMap(({ text }) => text ?? []);
	assert.deepEqual(texts.sort(), ['Course', 'Day before', 'Newer']);
});

test('records without their optional fields are completed, and an episode is dated in her zone', async () => {
	const her = await backend.signIn();
	const shared = { userId: her.user.id, updatedAt: at(10) };
	await her.upload({
		user: { timezone: 'Pacific/Auckland', ...shared },
		checkIns: [{ id: DAY, sleepQuality: 2, mood: 3, ...shared }],
		episodes: [{ id: 'one', type: 'anxiety', at: at(20), ...shared }],
	});
	const {
		checkIns: [checkIn],
		episodes: [episode],
	} = await her.download();
	assert.deepEqual([checkIn.date, checkIn.alcohol, checkIn.symptoms], [DAY, null, []]);
	assert.deepEqual([episode.date, episode.deleted], ['2026-11-11', false]);
});

test('a first sync comes in pages, newest first, and misses nothing written between them', async () => {
	const her = await backend.signIn();
	const dates = Array.from({ length: 12 }, (_, index) => addDays(DAY, -index));
	await her.upload({ checkIns: dates.map((date) => aCheckIn(date)) });
	const { body: page } = await her.call('GET', '/sync');
	assert.deepEqual([page.checkIns.map(({ date }) => date), page.more], [dates.slice(0, 5), true]);

	const changed = [addDays(DAY, 1), dates[0], dates[11]].map((date) =>
		aCheckIn(date, { mood: 5, updatedAt: at(10) }),
	);
	await her.upload({ checkIns: changed });
	const rest = await her.download(page.since);
	const latest = new Map([...page.checkIns, ...rest.checkIns].map((checkIn) => [checkIn.id, checkIn]));
	assert.equal(latest.size, 13);
	for (const checkIn of changed) assert.deepEqual(latest.get(checkIn.id), checkIn);
	assert.deepEqual((await her.download(rest.since)).checkIns, []);
});

test('"since" as a time finds what arrived after it, however old its updatedAt', async () => {
	const her = await backend.signIn();
	await her.upload({ checkIns: [aCheckIn('2026-11-01')] });
	clock.pass(MINUTE_MS);
	await her.upload({ checkIns: [aCheckIn('2026-11-02')] });
	assert.deepEqual((await her.download(serverTime())).checkIns, [aCheckIn('2026-11-02')]);
});

test("one account can neither read nor write another's records, whatever ids or cursor it sends", async () => {
	const [her, other] = [await backend.signIn(), await backend.signIn()];
	const { since } = await her.download();
	await her.upload({ checkIns: [version(10, { note: 'Mine' })], episodes: [anEpisode(at(10))] });
	const before = await her.download();

	const asHer = { userId: her.user.id, user_id: her.user.id };
	await other.upload({
		user: { ...asHer, id: her.user.id, email: her.email, stage: 'surgical', updatedAt: at(12) },
		checkIns: [{ ...deletion(12), ...asHer, noteEdits: { replaced: [] } }],
	});
	assert.deepEqual(await her.download(), before);
	const { user, checkIns, episodes, savedNotes } = await other.download(since);
	assert.deepEqual(
		[user.id, user.email, checkIns, episodes, savedNotes],
		[other.user.id, other.email, [deletion(12)], [], []],
	);
});

test('her plan and what the server writes cannot be uploaded', async () => {
	const her = await backend.signIn();
	await her.upload({
		user: { tier: 'plus', plusExpiresAt: '2099-01-01T00:00:00Z', reportCredits: 9, updatedAt: at(10) },
		purchases: [{ id: 'free', state: 'active', updatedAt: at(10) }],
	});
	const { user, purchases } = await her.download();
	assert.deepEqual([user.tier, user.plusExpiresAt, user.reportCredits, purchases], ['free', null, 0, []]);
});

test('a page ends at its size in bytes, and neither a pull nor an export misses a record', async () => {
	const her = await backend.signIn();
	const { since } = await her.download();
	const episodes = [...'abcdefg'].map((id) => anEpisode(at(10), { id, padding: '熱'.repeat(99_000) }));
	await her.upload({ episodes });

	for (const cursor of ['', since]) {
		const countOf = async (query) =>
			(await her.call('GET', `/sync?since=${cursor}&${query}`)).body.episodes.length;
		assert.deepEqual(
			[await countOf('bytes=1'), await countOf(''), await countOf('bytes=9999999')],
			[1, 4, 4],
		);
		assert.equal((await her.download(cursor)).episodes.length, episodes.length);
	}
	assert.deepEqual((await her.call('GET', '/export')).body.episodes, episodes);
});

test('uploads that race each keep their own answer', async () => {
	const her = await backend.signIn();
	const flags = ['alcohol', 'caffeine', 'exercise', 'lateEvening'];
	const tick = (flag) =>
		her.upload({ checkIns: [version(10, { [flag]: true, changedAt: { [flag]: at(10) } })] });
	await Promise.all(flags.map(tick));
	const [checkIn] = (await her.download()).checkIns;
	assert.deepEqual(
		flags.filter((flag) => checkIn[flag]),
		flags,
	);
});

test('accounts that share statements each get their own rows, and a fault in one fails no other', async (t) => {
	const { services } = backend;
	const accounts = await Promise.all([1, 2, 3, 4].map(() => backend.signIn()));
	for (const her of accounts) await her.upload({ checkIns: [version(10, { note: her.email })] });
	await sql`alter table records add constraint fails check (body::text not like '%"fails"%')`.execute(
		services.db,
	);
	t.after(() => sql`alter table records drop constraint fails`.execute(services.db));

	// Without HTTP, so that all four are sure to be in one turn of the event loop.
	const uploadTogether = (fieldsOf) =>
		Promise.allSettled(
			accounts.map(async ({ token }, index) => {
				const user = await authenticate(services, `Bearer ${token}`);
				return pushFew(services, user, { checkIns: [{ id: DAY, updatedAt: at(11), ...fieldsOf(index) }] });
			}),
		);
	await uploadTogether((index) => ({ mood: index + 1 }));
	await uploadTogether((index) => (index === 1 ? { fails: true } : { alcohol: true }));

	for (const [index, her] of accounts.entries()) {
		const [{ note, mood, alcohol }] = (await her.download()).checkIns;
		assert.deepEqual([note, mood, Boolean(alcohol)], [her.email, index + 1, index !== 1]);
	}
});
