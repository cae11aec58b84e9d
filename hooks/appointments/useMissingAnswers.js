import { missingFor } from '@evenkeel/core/appointments/preparation';
import { BLEEDING_HISTORY_DAYS } from '@evenkeel/core/bleeding/concerns';
import { rangeEnding } from '@evenkeel/core/dates';
import { useBleedingDiary } from '@/hooks/bleeding/useBleedingDiary';
import { useBleedWithin } from '@/hooks/bleeding/useLastBleed';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

/** What her diary lacks for an appointment, or undefined while it loads. */
export function useMissingAnswers(appointment) {
	// Any one period answers the question, so earlier months load only if she has had none lately.
	const lately = useBleedWithin();
	const earlier = useBleedingDiary(lately && !lately.bleed ? BLEEDING_HISTORY_DAYS : undefined);
	const diary = lately && (lately.bleed ? lately.diary : earlier);
	const month = rangeEnding(useToday(), 30);
	const appointments = useRecords('appointments');
	const checkUps = useRecords('checkUps', month);
	const measurements = useRecords('measurements', month);
	if (!diary || !appointments || !checkUps || !measurements) return undefined;
	return missingFor(appointment, { ...diary, appointments, checkUps, measurements });
}
