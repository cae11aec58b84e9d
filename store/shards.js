// A shard is one stored value: `{ "#id": { record, unsynced? } }` for an entity, or for one month of a dated entity.
import { monthOf, monthsIn } from '@evenkeel/core/dates';
import { aboutEntity, isEntityName } from '@evenkeel/core/sync/entities';
import { isObject } from '@/store/disk';
import { loadTogether } from '@/store/loadTogether';
import { createShardCache } from '@/store/shardCache';

/** The value that names the shards with unsynced entries. */
export const UNSYNCED_INDEX = 'unsynced';

export const entityOfShard = (name) => name.split(':')[0];

export const isShardName = (name) => name === 'user' || isEntityName(entityOfShard(name));

export const isShard = (value) =>
	isObject(value) && Object.values(value).every((entry) => isObject(entry?.record));

const isIndex = (value) => Array.isArray(value) && value.every((name) => typeof name === 'string');

export const readUnsyncedIndex = async (disk) => (await disk.read(UNSYNCED_INDEX, isIndex)) ?? [];

export const shardOf = (entity, { date }) =>
	aboutEntity(entity).dated !== false && date ? `${entity}:${monthOf(date)}` : entity;

// Screens ask at every change, and ten years make hundreds of names, so each list is sorted into entities once.
const groupedNames = new WeakMap();

function namesByEntity(names) {
	if (!groupedNames.has(names)) {
		const groups = new Map(names.map((name) => [entityOfShard(name), []]));
		for (const name of names) groups.get(entityOfShard(name)).push(name);
		groupedNames.set(names, groups);
	}
	return groupedNames.get(names);
}

/** The shards that hold an entity's `range` of dates. With no dates, those of `storedNames` that hold any of it. */
export function shardsFor(entity, range, storedNames) {
	if (aboutEntity(entity).dated === false) return [entity];
	if (range?.from) return monthsIn(range).map((month) => `${entity}:${month}`);
	return storedNames && (namesByEntity(storedNames).get(entity) ?? []);
}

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
	return range?.from ? records.filter(({ date }) => date >= range.from && date <= range.to) : records;
}

// Until a month is loaded it is taken to hold a record a day, so that a year of check-ins loads in one turn.
const FULL_MONTH = 31;

/** The latest of some shards' names: enough to hold `count` live records, as far as those `loaded` can tell. */
export function namesOfLast(count, names, loaded) {
	let start = names.length;
	for (let found = 0; start > 0 && found < count; start -= 1) {
		const shard = loaded[names[start - 1]];
		found += shard ? sortedRecords(shard).length : FULL_MONTH;
	}
	return names.slice(start);
}

const changesIn = (name, shard) =>
	Object.values(shard)
		.filter(({ unsynced }) => unsynced)
		.map((entry) => ({ entity: entityOfShard(name), ...entry }));

/**
 * Reads and changes shards on disk. What a screen has asked for is kept current in `state`:
 * some `shards`, all their `storedNames`, and the `unsyncedChanges` of each.
 */
export function openShards(disk, state) {
	const cache = createShardCache(disk, { entityOfShard, isShard });
	const read = async (name) => (await disk.read(name, isShard)) ?? {};
	const unsyncedNames = () => readUnsyncedIndex(disk);
	const names = async () => (await disk.names()).filter(isShardName).sort();
	const isLoaded = (name) => name in state.getState().shards;

	function mirror(name, shard) {
		const { shards, storedNames, unsyncedChanges } = state.getState();
		state.setState({
			shards: isLoaded(name) ? { ...shards, [name]: shard } : shards,
			storedNames: storedNames?.includes(name) === false ? [...storedNames, name].sort() : storedNames,
			unsyncedChanges: unsyncedChanges && { ...unsyncedChanges, [name]: changesIn(name, shard) },
		});
	}

	const readAll = (names) => Promise.all(names.map(async (name) => [name, await cache.read(name)]));

	// It resolves to the failures, because a month that cannot be read must fail only whoever asked for it.
	const loadReadable = loadTogether(disk, async (wanted) => {
		const [pairs, failures] = [[], []];
		const readOne = (name) =>
			cache.read(name).then(
				(shard) => pairs.push([name, shard]),
				(error) => failures.push({ name, error }),
			);
		await Promise.all(wanted.filter((name) => !isLoaded(name)).map(readOne));
		if (pairs.length > 0)
			state.setState(({ shards }) => ({ shards: { ...shards, ...Object.fromEntries(pairs) } }));
		return failures;
	});

	// The index gains a name before the shard is written and loses it after, so a kill never hides a change.
	async function write(name, shard) {
		const index = await unsyncedNames();
		const hasUnsynced = Object.values(shard).some(({ unsynced }) => unsynced);
		if (hasUnsynced && !index.includes(name)) await disk.write(UNSYNCED_INDEX, [...index, name]);
		await cache.write(name, shard);
		mirror(name, shard);
		if (!hasUnsynced && index.includes(name))
			await disk.write(
				UNSYNCED_INDEX,
				index.filter((other) => other !== name),
			);
	}

	async function change(items, revise) {
		const shards = new Map();

		/** Resolves to the names of the shards that it changed, in memory. */
		async function apply(someItems, reviseEntry) {
			const homes = someItems.map(({ entity, record }) => shardOf(entity, record));
			for (const pair of await readAll([...new Set(homes)].filter((name) => !shards.has(name))))
				shards.set(...pair);
			const changed = [];
			someItems.forEach((item, index) => {
				const shard = shards.get(homes[index]);
				// The prefix keeps an id such as "constructor" apart from an object's own machinery.
				const key = `#${item.record.id}`;
				const entry = reviseEntry(shard[key], item);
				if (entry === shard[key]) return;
				if (entry) shard[key] = entry;
				else delete shard[key];
				changed.push(homes[index]);
			});
			return changed;
		}

		const notes = [];
		const keepNotes = (records) => notes.push(...records.map((record) => ({ entity: 'savedNotes', record })));
		const changed = await apply(items, (entry, item) => revise(entry, item, keepNotes));
		const withNotes = await apply(notes, (entry, { record }) =>
			entry?.record.updatedAt >= record.updatedAt ? entry : { record, unsynced: {} },
		);
		// Notes go before the records that lose them, so that a kill between the two loses no words.
		for (const name of new Set([...withNotes, ...changed])) await write(name, shards.get(name));
	}

	return {
		read,
		unsyncedNames,
		names,
		readChanges: async (name) => changesIn(name, await read(name)),

		async load(wanted) {
			const failure = (await loadReadable(wanted)).find(({ name }) => wanted.includes(name));
			if (failure) throw failure.error;
		},

		loadNames: () =>
			disk.exclusive('write', async () => {
				if (!state.getState().storedNames) state.setState({ storedNames: await names() });
			}),

		loadUnsyncedChanges: () =>
			disk.exclusive('write', async () => {
				const pairs = await readAll(await unsyncedNames());
				const unsyncedChanges = Object.fromEntries(
					pairs.map(([name, shard]) => [name, changesIn(name, shard)]),
				);
				state.setState({ unsyncedChanges });
			}),

		reload: (name) => disk.exclusive('write', async () => mirror(name, await read(name))),

		/**
		 * Replaces the entry of each `{ entity, record }` with `revise(entry, item, keepNotes)`. Undefined removes it.
		 * Every shard is read afresh and revised before any is written, so nothing unread is overwritten,
		 * and a throw in `revise` changes nothing. `keepNotes` takes the saved notes that a merge has made.
		 */
		change: (items, revise) => disk.writing(() => change(items, revise)),
	};
}
