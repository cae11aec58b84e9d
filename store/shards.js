// A shard is one stored value: `{ "#id": { record, unsynced? } }` for an entity, or for one month of a dated entity.
import { monthOf, monthsIn } from '@evenkeel/core/dates';
import { ENTITIES } from '@evenkeel/core/sync/entities';
import { isObject } from '@/store/disk';

/** The value that names the shards with unsynced entries. */
export const UNSYNCED_INDEX = 'unsynced';

export const entityOfShard = (name) => name.split(':')[0];

export const isShardName = (name) => name === 'user' || entityOfShard(name) in ENTITIES;

export const isShard = (value) =>
	isObject(value) && Object.values(value).every((entry) => isObject(entry?.record));

const isIndex = (value) => Array.isArray(value) && value.every((name) => typeof name === 'string');

export const readUnsyncedIndex = async (disk) => (await disk.read(UNSYNCED_INDEX, isIndex)) ?? [];

export const shardOf = (entity, { date }) =>
	ENTITIES[entity]?.dated && date ? `${entity}:${monthOf(date)}` : entity;

export const shardsFor = (entity, range) =>
	ENTITIES[entity]?.dated ? monthsIn(range).map((month) => `${entity}:${month}`) : [entity];

const compare = (a = '', b = '') => (a > b) - (a < b);

// A write replaces a loaded shard, so each is sorted once, however many screens read it.
const sortedShards = new WeakMap();

function sortedRecords(shard) {
	if (!sortedShards.has(shard)) {
		const records = Object.values(shard)
			.map(({ record }) => record)
			.filter(({ deleted }) => !deleted)
			.sort((a, b) => compare(a.date, b.date) || compare(a.at, b.at));
		sortedShards.set(shard, records);
	}
	return sortedShards.get(shard);
}

/** The live records in some shards, oldest first. The shards come in the order of their months. */
export function liveRecords(shards, range) {
	const records = [].concat(...shards.map(sortedRecords));
	return range ? records.filter(({ date }) => date >= range.from && date <= range.to) : records;
}

/** Reads and changes shards on disk, and mirrors into `state` those that a screen has loaded. */
export function openShards(disk, state) {
	const read = async (name) => (await disk.read(name, isShard)) ?? {};
	const unsyncedNames = () => readUnsyncedIndex(disk);
	const countWrite = () => state.setState(({ writeCount }) => ({ writeCount: writeCount + 1 }));
	const isLoaded = (name) => name in state.getState().shards;

	function mirror(pairs) {
		if (pairs.length > 0)
			state.setState(({ shards }) => ({ shards: { ...shards, ...Object.fromEntries(pairs) } }));
	}

	const readAll = (names) => Promise.all(names.map(async (name) => [name, await read(name)]));

	// The index gains a name before the shard is written and loses it after, so a kill never hides a change.
	async function write(name, shard) {
		const index = await unsyncedNames();
		const hasUnsynced = Object.values(shard).some(({ unsynced }) => unsynced);
		if (hasUnsynced && !index.includes(name)) await disk.write(UNSYNCED_INDEX, [...index, name]);
		await disk.write(name, shard);
		if (isLoaded(name)) mirror([[name, shard]]);
		if (!hasUnsynced && index.includes(name))
			await disk.write(
				UNSYNCED_INDEX,
				index.filter((other) => other !== name),
			);
	}

	return {
		read,
		unsyncedNames,
		names: async () => (await disk.names()).filter(isShardName),
		load: (names) =>
			disk.exclusive('write', async () => mirror(await readAll(names.filter((name) => !isLoaded(name))))),

		reload: (name) =>
			disk.exclusive('write', async () => {
				if (isLoaded(name)) mirror(await readAll([name]));
				countWrite();
			}),

		/**
		 * Replaces the entry of each `{ entity, record }` with `revise(entry, item)`. Undefined removes it.
		 * Every shard is read afresh and revised before any is written, so nothing unread is overwritten,
		 * and a throw in `revise` changes nothing.
		 */
		change: (items, revise) =>
			disk.writing(async () => {
				const names = items.map(({ entity, record }) => shardOf(entity, record));
				const shards = new Map(await readAll([...new Set(names)]));
				const changed = new Set();
				items.forEach((item, index) => {
					const shard = shards.get(names[index]);
					// The prefix keeps an id such as "constructor" apart from an object's own machinery.
					const key = `#${item.record.id}`;
					const entry = revise(shard[key], item);
					if (entry === shard[key]) return;
					if (entry) shard[key] = entry;
					else delete shard[key];
					changed.add(names[index]);
				});
				for (const name of changed) await write(name, shards.get(name));
				if (changed.size > 0) countWrite();
			}),
	};
}
