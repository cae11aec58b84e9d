import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/hooks/account/useAccount';
import { liveRecords, namesOfLast, shardsFor } from '@/store/shards';

/**
 * An entity's live records, oldest first, or undefined while they load. For a dated entity, `{ from, to }` gives
 * those dates and `{ last }` gives the latest months that hold so many records. With neither, all of it is loaded.
 * A failed read brings up the trouble screen, so that it never looks like an empty diary.
 */
export function useRecords(entity, { from, to, last } = {}) {
	const { diary, onUnreadable } = useAccount();
	const range = useMemo(() => ({ from, to, last }), [from, to, last]);
	const fixedNames = useMemo(() => shardsFor(entity, range), [entity, range]);
	const shards = useStore(
		diary.state,
		useShallow((state) => {
			const names = fixedNames ?? shardsFor(entity, range, state.storedNames);
			return (names && last ? namesOfLast(last, names, state.shards) : names)?.map(
				(name) => state.shards[name],
			);
		}),
	);
	const records = useMemo(
		() => (shards?.every(Boolean) ? liveRecords(shards, range) : undefined),
		[shards, range],
	);

	useEffect(() => {
		if (!shards?.every(Boolean)) diary.load(entity, range).catch(onUnreadable);
	}, [diary, onUnreadable, entity, range, shards]);

	// A month that joins an open-ended view must not blank the screen while it loads.
	const [latest, setLatest] = useState(fixedNames ? undefined : records);
	if (!fixedNames && records && records !== latest) setLatest(records);
	return fixedNames ? records : (records ?? latest);
}
