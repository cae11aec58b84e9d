import { withEarlierTaps } from '@evenkeel/core/diary/days';
import { trendRange } from '@evenkeel/core/trends/spans';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

/** A period's `{ diary, range }`, or undefined while it loads. Only "all" loads every month. */
export function useTrendDiary(period) {
	const today = useToday();
	const fixed = period === 'all' ? undefined : trendRange(period, today);
	const checkIns = useRecords('checkIns', fixed);
	const episodes = useRecords('episodes', fixed && withEarlierTaps(fixed));
	const treatments = useRecords('treatments');
	const symptomDefs = useSymptomDefs();
	const user = useUser();
	if (!checkIns || !episodes || !treatments) return undefined;

	const [firstDate] = [checkIns[0]?.date, episodes[0]?.date].sort();
	return {
		diary: { checkIns, episodes, treatments, symptomDefs, user, today },
		range: fixed ?? trendRange(period, today, firstDate),
	};
}
