import { useDiskQuery } from '@/hooks/diary/useDiskQuery';

const newestFirst = async (diary) =>
	(await diary.read('reports')).sort((a, b) => b.createdAt.localeCompare(a.createdAt));

export const useReportList = () => useDiskQuery(['reports'], newestFirst).data;
