import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';
import { putBack } from '@/services/account/putBack';

const RETRY_MS = 30_000;

/** Once sync has found the server restored from a backup, tries `putBack` until it has worked. */
export function usePutBack() {
	const account = useAccount();
	useQuery({
		queryKey: ['putBack'],
		queryFn: () => putBack(account).then(() => null),
		enabled: useStore(account.diary.state, ({ wasRestored }) => wasRestored),
		refetchInterval: RETRY_MS,
		notifyOnChangeProps: [],
		gcTime: 0,
	});
}
