import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { HER_ENTITIES } from '@evenkeel/core/sync/entities';
import { startSyncServer } from '../support/syncServer.js';
import { playStory } from './threePhones.js';

// SEEDS=1-2000 plays a range of stories, and SEEDS=17 replays one.
const [first, last = first] = (process.env.SEEDS ?? '1-30').split('-').map(Number);

const server = await startSyncServer({ pageSize: 4 });
after(server.close);
const start = server.clock.now();

/** Each live record and each field of the user, by the keys that a story's writes use. */
async function contentsOf({ diary }) {
	const [user] = await diary.read('user');
	const contents = Object.entries(user).map(([field, value]) => [`user/${field}`, value]);
	for (const entity of HER_ENTITIES)
		for (const record of await diary.read(entity)) contents.push([`${entity}/${record.id}`, record]);
	return Object.fromEntries(contents);
}

const withoutTime = (value) =>
	value?.deleted ? undefined : value?.id ? { ...value, updatedAt: null } : value;

function assertLastWritesWon(contents, { writes, clocksJump }) {
	for (const key of new Set(writes.map((write) => write.key))) {
		const versions = writes.filter((write) => write.key === key).map((write) => withoutTime(write.after));
		const final = withoutTime(contents[key]);
		if (clocksJump)
			assert.ok(
				versions.some((version) => isDeepStrictEqual(version, final)),
				`${key} is nobody's write`,
			);
		else assert.deepEqual(final, versions.at(-1), `The last write to ${key} is missing`);
	}
}

function assertNoNoteVanished(contents, { writes }) {
	const kept = Object.values(contents).map((record) => record?.note ?? record?.text);
	const removedByHer = writes
		.filter((write) => write.before?.note !== write.after.note)
		.map(({ before }) => before?.note);
	for (const { note } of writes.map((write) => write.after))
		if (note) assert.ok([...kept, ...removedByHer].includes(note), `"${note}" vanished`);
}

for (let seed = first; seed <= last; seed += 1) {
	test(`seed ${seed}: three phones end equal, and no winning write or note is missing`, async () => {
		// Every story starts at the same time, so that a seed plays alike alone and after a thousand others.
		server.clock.pass(start - server.clock.now());
		const story = await playStory(server, seed);
		const [contents, ...others] = await Promise.all(story.phones.map(contentsOf));

		for (const other of others) assert.deepEqual(other, contents);
		for (const { diary } of story.phones) assert.deepEqual(await diary.outbox.list(), []);
		assertLastWritesWon(contents, story);
		assertNoNoteVanished(contents, story);
	});
}
