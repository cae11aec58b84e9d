import { rangeEnding } from '@evenkeel/core/dates';
import { readReportDiary } from '@evenkeel/core/report/content';
import { REPORT_RANGES } from '@evenkeel/core/report/rules';
import { useReportList } from '@/hooks/reports/useReportList';
import { useDiskQuery } from '@/hooks/diary/useDiskQuery';
import { useToday } from '@/hooks/useClock';

export const REPORT_DRAFT = 'draft:report';

async function readStart(diary, today) {
	const [records, draft] = await Promise.all([
		readReportDiary(diary.read, today, REPORT_RANGES.at(-1)),
		diary.local.get(REPORT_DRAFT),
	]);
	const countIn = ({ from }) => records.checkIns.filter(({ date }) => date >= from).length;
	const checkInCounts = Object.fromEntries(
		REPORT_RANGES.map((days) => [days, countIn(rangeEnding(today, days))]),
	);
	return { records, draft, checkInCounts };
}

/** What a new report starts from, or undefined while it loads. */
export function useReportStart() {
	const today = useToday();
	const { data: start } = useDiskQuery(['reportStart', today], (diary) => readStart(diary, today));
	const reports = useReportList();
	return start && reports && { ...start, reports };
}
