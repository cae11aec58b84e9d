import { BLEEDING_HISTORY_DAYS } from '@evenkeel/core/bleeding/concerns';
import { rangeEnding } from '@evenkeel/core/dates';
import { withEarlierTaps } from '@evenkeel/core/diary/days';
import { REPORT_RANGES } from '@evenkeel/core/reports/rules';
import { REPORT_DRAFT } from '@/constants/drafts';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useRecords } from '@/hooks/diary/useRecords';
import { useReportList } from '@/hooks/reports/useReportList';
import { useToday } from '@/hooks/useClock';

/** What a new report starts from, or undefined while it loads. */
export function useReportStart() {
	const today = useToday();
	const checkIns = useRecords('checkIns', rangeEnding(today, BLEEDING_HISTORY_DAYS));
	const episodes = useRecords('episodes', withEarlierTaps(rangeEnding(today, REPORT_RANGES.at(-1))));
	const symptomDefs = useRecords('symptomDefs');
	const triggerDefs = useRecords('triggerDefs');
	const treatments = useRecords('treatments');
	const reports = useReportList();
	const draft = useLocalValue(REPORT_DRAFT);
	if (!checkIns || !episodes || !treatments || !reports || draft === undefined) return undefined;

	const countIn = ({ from }) => checkIns.filter(({ date }) => date >= from).length;
	const checkInCounts = Object.fromEntries(
		REPORT_RANGES.map((days) => [days, countIn(rangeEnding(today, days))]),
	);
	return {
		records: { checkIns, episodes, symptomDefs, triggerDefs, treatments, today },
		draft,
		checkInCounts,
		reports,
	};
}
