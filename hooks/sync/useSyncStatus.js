import { describeSync } from '@evenkeel/core/sync/wording';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';
import { useWrongClock } from '@/hooks/sync/useWrongClock';
import { useIsOnline } from '@/hooks/useIsOnline';
import { failureMessage } from '@/lib/failureMessage';

/** How sync stands, with the `refused` changes and the last `error`. Undefined while it loads. */
export function useSyncStatus() {
	const { diary, sync } = useAccount();
	const isOnline = useIsOnline();
	const isDateWrong = Boolean(useWrongClock());
	const round = useStore(sync.status);
	const hasHistory = useStore(diary.state, (state) => state.hasHistory);
	const unsyncedChanges = useStore(diary.state, (state) => state.unsyncedChanges);
	// This screen offers the repair, so it shows a failed read itself.
	const [readError, setReadError] = useState(null);
	useEffect(() => {
		if (!unsyncedChanges) diary.outbox.load().then(() => setReadError(null), setReadError);
	}, [diary, unsyncedChanges, round]);
	if (!unsyncedChanges && !readError) return undefined;

	const changes = Object.values(unsyncedChanges ?? {}).flat();
	const refused = changes.filter(({ unsynced }) => unsynced.refusal);
	const error = readError ?? round.error;
	const words = describeSync({
		waitingCount: changes.length - refused.length,
		refusedCount: refused.length,
		// An outbox that cannot be read must not pass for an empty one, offline or not.
		isOnline: isOnline || Boolean(readError),
		hasHistory,
		isDateWrong,
		failure: error && failureMessage(error),
	});
	return { ...words, refused, error, isSyncing: round.isSyncing, syncNow: sync.soon };
}
