import { addDays } from '@evenkeel/core/dates';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useToday } from '@/hooks/useClock';

export const draftName = (date) => `draft:${date}`;

/** What the check-in for a date starts from, or undefined while it loads. */
export function useCheckInStart(date) {
	const { diary } = useAccount();
	// Judged by the day on which she opened it, so that midnight takes nothing away.
	const [openedOn] = useState(useToday());
	const saved = useCheckIn(date);
	const dayBefore = useCheckIn(addDays(date, -1));
	const draft = useQuery({
		queryKey: ['draft', date],
		queryFn: () => diary.local.get(draftName(date)),
		gcTime: 0,
		staleTime: Infinity,
	});

	if (saved === undefined || dayBefore === undefined || draft.isPending) return undefined;
	return { date, saved, dayBefore, draft: draft.data, refusal: saved ? null : entryRefusal(date, openedOn) };
}
