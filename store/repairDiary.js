import { openDisk } from '@/store/disk';
import { isShard, isShardName, readUnsyncedIndex, UNSYNCED_INDEX } from '@/store/shards';

const SET_ASIDE = 'damaged:';

// Quotes inside her text are escaped, so this matches only where an entry begins.
const ENTRY_START = /[{,](?="#(?:[^"\\]|\\.)*":\{"record":)/;

function parseEntry(text) {
	try {
		const shard = JSON.parse(text);
		return isShard(shard) ? Object.entries(shard) : [];
	} catch {
		return [];
	}
}

/** The entries of a damaged shard that are still whole. The last one brings its own closing brace. */
const salvage = (text) =>
	Object.fromEntries(
		text.split(ENTRY_START).flatMap((part) => [`{${part}}`, `{${part}`].flatMap(parseEntry)),
	);

async function isDamaged(disk, name) {
	try {
		if (name === 'version') await disk.version();
		else if (name === UNSYNCED_INDEX) await readUnsyncedIndex(disk);
		else await disk.read(name, isShardName(name) ? isShard : undefined);
		return false;
	} catch (error) {
		if (error.code === 'damaged') return true;
		throw error;
	}
}

/**
 * Copies each damaged value aside, keeps its whole entries, and has the next sync fetch the rest again.
 * It is safe to stop at any step and run again. Open the diary afresh afterwards.
 */
export function repairDiary({ storage, userId, now = Date.now }) {
	const disk = openDisk(storage, userId);

	async function repair() {
		const names = (await disk.names()).filter((name) => !name.startsWith(SET_ASIDE));
		const damaged = new Map();
		for (const name of names) if (await isDamaged(disk, name)) damaged.set(name, await disk.readRaw(name));
		if (damaged.size === 0) return;

		for (const [name, text] of damaged) await disk.writeRaw(`${SET_ASIDE}${now()}:${name}`, text);
		if (!damaged.has('progress'))
			await disk.write('progress', { ...(await disk.read('progress')), since: undefined, hasHistory: false });
		for (const [name, text] of damaged) {
			// The index may name too many shards, but never too few.
			if (name === UNSYNCED_INDEX) await disk.write(name, names.filter(isShardName));
			else await disk.write(name, isShardName(name) ? salvage(text) : null);
		}
	}

	return disk.exclusive('sync', () => disk.exclusive('write', repair));
}
