import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { USUAL_DAYS } from '@evenkeel/core/diary/symptoms';
import { useState } from 'react';
import { useDraft } from '@/hooks/checkIn/useDrafts';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useRecords } from '@/hooks/diary/useRecords';
import { useLastNight } from '@/hooks/night/useLastNight';
import { useToday } from '@/hooks/useClock';

/** What the check-in for a date starts from, or undefined while it loads. */
export function useCheckInStart(date) {
	const today = useToday();
	const recent = useRecords('checkIns', rangeEnding(date, USUAL_DAYS));
	const episodes = useEpisodesOn(date);
	const draft = useDraft(date);
	const lastNight = useLastNight(date);

	// Read once: saving compares the form with this, and midnight takes nothing away.
	const [start, setStart] = useState();
	if (!start && ![recent, episodes, draft, lastNight].includes(undefined)) {
		const [saved, dayBefore] = [date, addDays(date, -1)].map(
			(day) => recent.find((checkIn) => checkIn.date === day) ?? null,
		);
		const refusal = saved ? null : entryRefusal(date, today);
		setStart({ date, saved, dayBefore, recent, draft, lastNight, refusal });
	}
	return start;
}
