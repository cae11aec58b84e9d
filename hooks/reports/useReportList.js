import { useSyncedRead } from '@/hooks/reports/useSyncedRead';

const newestFirst = async (diary) =>
	(await diary.read('reports')).sort((a, b) => b.createdAt.localeCompare(a.createdAt));

export const useReportList = () => useSyncedRead(['reports'], newestFirst);
