import { useRecords } from '@/hooks/diary/useRecords';

/** Her reports, newest first, or undefined while they load. */
export function useReportList() {
	const reports = useRecords('reports');
	return reports && [...reports].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}
