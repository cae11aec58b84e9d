import { wholePatch } from '@evenkeel/core/sync/patches';
import { STORE_VERSION } from '@/store/disk';
import { entityOfShard, isShard, readUnsyncedIndex } from '@/store/shards';

// Version 1 kept the notes that she had replaced in the unsynced mark. They now travel in the record.
function withReplacedNotes({ record, unsynced }) {
	if (!unsynced?.noteEdits) return { record, unsynced };
	const { noteEdits, ...mark } = unsynced;
	if (record.deleted) return { record, unsynced: mark };
	const replacedNotes = noteEdits.replaced.map((fingerprint) => `note~${fingerprint}`);
	return {
		record: wholePatch('checkIns', record, { fields: Object.keys(record), replacedNotes }),
		unsynced: mark,
	};
}

/**
 * The step that reaches each version of the layout. A kill can stop a step after any write, and it then runs again
 * from its start, so it must recognise what it has already converted and write a new value before removing an old one.
 */
const STEPS = {
	async 2(disk) {
		for (const name of (await readUnsyncedIndex(disk)).filter((each) => entityOfShard(each) === 'checkIns')) {
			const entries = Object.entries((await disk.read(name, isShard)) ?? {});
			await disk.write(
				name,
				Object.fromEntries(entries.map(([key, entry]) => [key, withReplacedNotes(entry)])),
			);
		}
		// Version 1 skipped entities that it did not know, and the server's copy of any record with a change waiting.
		const progress = await disk.read('progress');
		if (progress) await disk.write('progress', { ...progress, since: undefined });
	},
};

/** Creates the store, or brings it to today's layout. The version is raised only once a step has finished. */
export const migrate = (disk) =>
	disk.exclusive('write', async () => {
		const version = await disk.version();
		if (version === null) await disk.write('version', STORE_VERSION);
		for (let next = (version ?? STORE_VERSION) + 1; next <= STORE_VERSION; next += 1) {
			await STEPS[next](disk);
			await disk.write('version', next);
		}
	});
