import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/** Something read from her diary on this phone, and read again after each sync. Undefined while it first loads. */
export function useSyncedRead(key, read) {
	const { diary } = useAccount();
	const since = useStore(diary.state, (state) => state.since);
	return useQuery({
		queryKey: [...key, since],
		queryFn: () => read(diary),
		placeholderData: keepPreviousData,
		gcTime: 0,
		throwOnError: true,
	}).data;
}
