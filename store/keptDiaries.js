// Diaries that stay on the phone after their session has ended.
import { aboutEntity } from '@evenkeel/core/sync/entities';
import { mergeRecords } from '@evenkeel/core/sync/mergeRecords';
import { createStore } from 'zustand/vanilla';
import { openDisk } from '@/store/disk';
import { migrate } from '@/store/migrations';
import { PROOFS } from '@/store/proofs';
import { repairDiary } from '@/store/repairDiary';
import {
	entityOfShard,
	isShard,
	isShardName,
	openShards,
	readUnsyncedIndex,
	UNSYNCED_INDEX,
} from '@/store/shards';

const DIARY_KEY = /^evenkeel:([\da-f-]{36}):/;
const BOOKKEEPING = ['version', 'progress', UNSYNCED_INDEX];

/** Each diary on this phone, as `{ userId, email, proofs }`. What cannot be read is left out. */
export async function keptDiaries(storage) {
	const ids = new Set((await storage.getAllKeys()).flatMap((key) => DIARY_KEY.exec(key)?.[1] ?? []));
	async function describe(userId) {
		const read = (name) =>
			openDisk(storage, userId)
				.read(name)
				.catch(() => null);
		const [users, proofs] = await Promise.all([read('user'), read(`local:${PROOFS}`)]);
		return { userId, email: users?.[`#${userId}`]?.record?.email, proofs: proofs?.value ?? [] };
	}
	return Promise.all([...ids].map(describe));
}

/**
 * Removes all of a diary but its drafts and the records with a change that the server lacks.
 * It is safe to stop at any step and run again. Resolves to whether anything is left.
 */
export function keepOnlyUnsent({ storage, userId }) {
	const disk = openDisk(storage, userId);

	/** Resolves to whether the shard stays. One that cannot be read does, for a repair. */
	async function trim(name) {
		const shard = await disk.read(name, isShard).catch(() => null);
		if (!shard) return true;
		const unsent = Object.entries(shard).filter(([, { unsynced }]) => unsynced);
		await disk.write(name, unsent.length > 0 ? Object.fromEntries(unsent) : null);
		return unsent.length > 0;
	}

	return disk.exclusive('write', async () => {
		// First, so that her next sign-in downloads the rest again.
		await disk.write('progress', null);
		const names = (await disk.names()).filter((name) => !BOOKKEEPING.includes(name));
		const index = await readUnsyncedIndex(disk).catch(() => names.filter(isShardName));
		const stays = (name) => index.includes(name) || name.startsWith('local:draft:');
		for (const name of names) if (!stays(name)) await disk.write(name, null);

		let isAnyLeft = false;
		for (const name of names.filter(stays)) if (!isShardName(name) || (await trim(name))) isAnyLeft = true;
		return isAnyLeft;
	});
}

/**
 * Merges the diary of an account that the server has lost into that of `user`, with all of it queued for upload.
 * It is safe to stop at any step and run again. The caller then erases what is left of the old one.
 */
export async function moveDiary({ storage, fromId, user }) {
	const [from, to] = [fromId, user.id].map((id) => openDisk(storage, id));
	await repairDiary({ storage, userId: fromId });
	await Promise.all([from, to].map(migrate));
	await to.write('progress', { ...(await to.read('progress')), wasRestored: true });

	const shards = openShards(
		to,
		createStore(() => ({ shards: {} })),
	);
	const account = Object.fromEntries(aboutEntity('user').serverFields.map((field) => [field, user[field]]));

	function merge(entry, { entity, record: moved }, keepNotes) {
		const { record, savedNotes } = mergeRecords(entity, entry?.record, moved);
		keepNotes(savedNotes);
		return aboutEntity(entity).hers ? { record, unsynced: {} } : { record };
	}

	for (const name of (await from.names()).filter((each) => !BOOKKEEPING.includes(each))) {
		if (isShardName(name)) {
			const items = Object.values(await from.read(name, isShard)).map(({ record }) => ({
				entity: entityOfShard(name),
				record: name === 'user' ? { ...record, ...account } : record,
			}));
			await shards.change(items, merge);
		} else if ((await to.readRaw(name)) === null) {
			await to.writeRaw(name, await from.readRaw(name));
		}
		// Removed as it goes, so that a full phone never holds two diaries. The user says whose the rest is.
		if (name !== 'user') await from.write(name, null);
	}
}
