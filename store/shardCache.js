// A change replaces an entry, so each is turned into JSON once, however often its shard is written.
const entryTexts = new WeakMap();

function textOf([key, entry]) {
	if (!entryTexts.has(entry)) entryTexts.set(entry, JSON.stringify(entry));
	return `${JSON.stringify(key)}:${entryTexts.get(entry)}`;
}

/**
 * Reads and writes shards, and remembers each entity's latest, so that changing one day does not parse
 * and print its whole month.
 */
export function createShardCache(disk, { entityOfShard, isShard }) {
	const latest = new Map();
	return {
		async write(name, shard) {
			const text = `{${Object.entries(shard).map(textOf).join(',')}}`;
			await disk.writeRaw(name, text);
			latest.set(entityOfShard(name), { name, shard, text });
		},

		/** A copy of a shard. The disk is read each time, because another tab may have written. */
		async read(name) {
			const text = await disk.readRaw(name);
			if (text === null) return {};
			const known = latest.get(entityOfShard(name));
			const shard = known?.text === text ? known.shard : await disk.parse(text, isShard);
			// Looking back at earlier months must not push out the one that she writes to.
			if (!known || name >= known.name) latest.set(entityOfShard(name), { name, shard, text });
			return { ...shard };
		},
	};
}
