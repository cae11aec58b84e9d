import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/hooks/account/useAccount';
import { liveRecords, shardsFor } from '@/store/shards';

/**
 * An entity's live records, oldest first, or undefined while they load. A dated entity needs `{ from, to }`.
 * A failed read brings up the trouble screen, so that it never looks like an empty diary.
 */
export function useRecords(entity, { from, to } = {}) {
	const { diary, onUnreadable } = useAccount();
	const range = useMemo(() => from && { from, to }, [from, to]);
	const names = useMemo(() => shardsFor(entity, range), [entity, range]);
	const shards = useStore(
		diary.state,
		useShallow((state) => names.map((name) => state.shards[name])),
	);
	const isLoaded = shards.every(Boolean);

	useEffect(() => {
		if (!isLoaded) diary.load(entity, range).catch(onUnreadable);
	}, [diary, onUnreadable, entity, range, isLoaded]);

	return useMemo(() => (isLoaded ? liveRecords(shards, range) : undefined), [isLoaded, shards, range]);
}
