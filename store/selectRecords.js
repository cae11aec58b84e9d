import { liveRecords, namesOfLast, shardsFor } from '@/store/shards';

const NOT_LOADED = {};

/** Whether two lists hold the very same objects. */
export const isSameList = (a, b) => a.length === b?.length && a.every((item, index) => item === b[index]);

/**
 * Makes the selector of some of an entity's `{ records }`, which are undefined while their shards load.
 * It returns the same object until one of those records changes, so a write to another day redraws nothing.
 */
export function selectRecords(entity, range) {
	const fixedNames = shardsFor(entity, range);
	let shardsRead;
	let selected = NOT_LOADED;

	return (state) => {
		const names = fixedNames ?? shardsFor(entity, range, state.storedNames);
		if (!names) return NOT_LOADED;
		const wanted = range.last ? namesOfLast(range.last, names, state.shards) : names;
		const shards = wanted.map((name) => state.shards[name]);
		if (isSameList(shards, shardsRead)) return selected;

		shardsRead = shards;
		const records = shards.every(Boolean) ? liveRecords(shards, range) : undefined;
		if (!records || !isSameList(records, selected.records)) selected = { records };
		return selected;
	};
}
