import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Whether her diary is being fetched right now, as opposed to waiting for a connection or a retry. */
export function useDiaryDownload() {
	const { sync } = useAccount();
	const hasFailed = useStore(sync.status, ({ error }) => Boolean(error));
	return { isDownloading: useIsOnline() && !hasFailed, retry: sync.soon };
}
