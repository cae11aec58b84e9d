import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/** Something read from her diary on this phone, and read again when it changes. Undefined while it first loads. */
export function useSyncedRead(key, read) {
	const { diary } = useAccount();
	const writeCount = useStore(diary.state, (state) => state.writeCount);
	return useQuery({
		queryKey: [...key, writeCount],
		queryFn: () => read(diary),
		placeholderData: keepPreviousData,
		gcTime: 0,
		throwOnError: true,
	}).data;
}
