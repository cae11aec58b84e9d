import { reportContent } from '@evenkeel/core/reports/content';
import { useMemo } from 'react';
import { useUser } from '@/hooks/diary/useUser';

/** What a report on these records would hold. */
export function useReportContent(records, days) {
	const user = useUser();
	return useMemo(() => reportContent({ ...records, user }, days), [records, user, days]);
}
