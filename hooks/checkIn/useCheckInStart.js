import { addDays } from '@evenkeel/core/dates';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { useState } from 'react';
import { checkInDraftName } from '@/constants/drafts';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useToday } from '@/hooks/useClock';

/** What the check-in for a date starts from, or undefined while it loads. */
export function useCheckInStart(date) {
	const today = useToday();
	const saved = useCheckIn(date);
	const dayBefore = useCheckIn(addDays(date, -1));
	const draft = useLocalValue(checkInDraftName(date));

	// Read once: saving compares the form with this, and midnight takes nothing away.
	const [start, setStart] = useState();
	if (!start && [saved, dayBefore, draft].every((value) => value !== undefined))
		setStart({ date, saved, dayBefore, draft, refusal: saved ? null : entryRefusal(date, today) });
	return start;
}
