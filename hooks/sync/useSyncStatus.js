import { describeSync } from '@evenkeel/core/sync/wording';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';
import { useDiskQuery } from '@/hooks/diary/useDiskQuery';
import { useIsOnline } from '@/hooks/useIsOnline';
import { failureMessage } from '@/lib/failureMessage';

/** How sync stands, with the `refused` changes and the last `error`. Undefined while it loads. */
export function useSyncStatus() {
	const { diary, sync } = useAccount();
	const isOnline = useIsOnline();
	const round = useStore(sync.status);
	const hasHistory = useStore(diary.state, (state) => state.hasHistory);
	const outbox = useDiskQuery(['outbox'], () => diary.outbox.list(), { throwOnError: false });
	if (outbox.isPending) return undefined;

	const changes = outbox.data ?? [];
	const refused = changes.filter(({ unsynced }) => unsynced.refusal);
	const error = outbox.error ?? round.error;
	const words = describeSync({
		waitingCount: changes.length - refused.length,
		refusedCount: refused.length,
		// An outbox that cannot be read must not pass for an empty one, offline or not.
		isOnline: isOnline || outbox.isError,
		hasHistory,
		failure: error && failureMessage(error),
	});
	return { ...words, refused, error, isSyncing: round.isSyncing, syncNow: sync.soon };
}
