import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAccount } from '@/hooks/account/useAccount';

/** A query that reads from the diary on disk, and reads again when any record changes. */
export function useDiskQuery(key, read, { throwOnError = true } = {}) {
	const { diary } = useAccount();
	const writeCount = useStore(diary.state, (state) => state.writeCount);
	return useQuery({
		queryKey: [...key, writeCount],
		queryFn: () => read(diary),
		placeholderData: keepPreviousData,
		gcTime: 0,
		throwOnError,
	});
}
