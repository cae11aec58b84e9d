import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useStoreInView } from '@/hooks/diary/useStoreInView';
import { selectRecords } from '@/store/selectRecords';
import { shardsFor } from '@/store/shards';

/**
 * An entity's live records, oldest first, or undefined while they load. For a dated entity, `{ from, to }` gives
 * those dates and `{ last }` gives the latest months that hold so many records. With neither, all of it is loaded.
 * A failed read brings up the trouble screen, so that it never looks like an empty diary.
 */
export function useRecords(entity, { from, to, last } = {}) {
	const { diary, onUnreadable } = useAccount();
	const range = useMemo(() => ({ from, to, last }), [from, to, last]);
	const isOpenEnded = !from && !shardsFor(entity);
	const select = useMemo(() => selectRecords(entity, range), [entity, range]);
	const selected = useStoreInView(diary.state, select);
	const { records } = selected;

	useEffect(() => {
		if (!selected.records) diary.load(entity, range).catch(onUnreadable);
	}, [diary, onUnreadable, entity, range, selected]);

	// A month that joins an open-ended view must not blank the screen while it loads.
	const [latest, setLatest] = useState(isOpenEnded ? records : undefined);
	if (isOpenEnded && records && records !== latest) setLatest(records);
	return isOpenEnded ? (records ?? latest) : records;
}
