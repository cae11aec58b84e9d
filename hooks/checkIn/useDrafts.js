import { isLiveDraft } from '@evenkeel/core/diary/checkInForm';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { useEffect } from 'react';
import { checkInDraftName, UNFINISHED_DATES } from '@/constants/drafts';
import { useAccount } from '@/hooks/account/useAccount';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { dropDraft } from '@/services/checkIn/drafts';

/** A date's half-filled check-in: null when there is none, and undefined while it loads. */
export function useDraft(date) {
	const saved = useCheckIn(date);
	const draft = useLocalValue(checkInDraftName(date));
	if (saved === undefined || draft === undefined) return undefined;
	return isLiveDraft(draft, saved) ? draft : null;
}

/** The `{ date, isEdit }` that she last left half done. Today's first check-in has a card of its own. */
export function useUnfinishedCheckIn(today) {
	const { diary } = useAccount();
	const hasCheckedIn = Boolean(useCheckIn(today));
	const date = useLocalValue(UNFINISHED_DATES)?.findLast((each) => each !== today || hasCheckedIn);
	const saved = useCheckIn(date ?? today);
	const draft = useDraft(date ?? today);

	const isLoaded = Boolean(date) && draft !== undefined;
	const isBeyondSaving =
		isLoaded && (!draft || (!saved && date < today && entryRefusal(date, today) !== null));
	useEffect(() => {
		if (isBeyondSaving) dropDraft(diary, date).catch(() => {});
	}, [diary, date, isBeyondSaving]);

	return isLoaded && !isBeyondSaving && { date, isEdit: Boolean(saved) };
}
