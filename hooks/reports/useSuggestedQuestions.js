import { reportContent } from '@evenkeel/core/report/content';
import { useMemo } from 'react';
import { useUser } from '@/hooks/diary/useUser';

/** The questions that a report on these records would suggest. */
export function useSuggestedQuestions(records, days) {
	const user = useUser();
	return useMemo(() => reportContent({ ...records, user }, days).suggestedQuestions, [records, user, days]);
}
