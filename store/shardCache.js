// A change replaces an entry, so each is turned into JSON once, however often its shard is written.
const entryTexts = new WeakMap();

function textOf([key, entry]) {
	if (!entryTexts.has(entry)) entryTexts.set(entry, JSON.stringify(entry));
	return `${JSON.stringify(key)}:${entryTexts.get(entry)}`;
}

/** Writes shards and remembers the last one, so that changing one day does not parse and print its whole month. */
export function createShardCache(disk) {
	let last;
	return {
		async write(name, shard) {
			const text = `{${Object.entries(shard).map(textOf).join(',')}}`;
			await disk.writeRaw(name, text);
			last = { name, shard, text };
		},

		/** A copy of a shard, or null. It is compared with the disk each time, because another tab may have written. */
		async read(name) {
			const known = last;
			return known?.name === name && (await disk.readRaw(name)) === known.text ? { ...known.shard } : null;
		},
	};
}
