import { rangeEnding } from '@evenkeel/core/dates';
import { rangesToRead } from '@evenkeel/core/reports/content';
import { REPORT_RANGES } from '@evenkeel/core/reports/rules';
import { wishesFor } from '@evenkeel/core/reports/wishes';
import { useMemo } from 'react';
import { REPORT_DRAFT } from '@/constants/drafts';
import { useAppointments, useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useReportList } from '@/hooks/reports/useReportList';
import { useToday } from '@/hooks/useClock';

function useReportDiary() {
	const today = useToday();
	const user = useUser();
	const ranges = rangesToRead(today, REPORT_RANGES.at(-1));
	const checkIns = useRecords('checkIns', ranges.checkIns);
	const episodes = useRecords('episodes', ranges.episodes);
	const doses = useRecords('doses', ranges.doses);
	const checkUps = useRecords('checkUps', ranges.checkUps);
	const measurements = useRecords('measurements', ranges.measurements);
	const symptomDefs = useRecords('symptomDefs');
	const triggerDefs = useRecords('triggerDefs');
	const treatments = useRecords('treatments');
	return useMemo(() => {
		const diary = {
			checkIns,
			episodes,
			doses,
			checkUps,
			measurements,
			symptomDefs,
			triggerDefs,
			treatments,
			user,
			today,
		};
		return Object.values(diary).every(Boolean) ? diary : undefined;
	}, [checkIns, episodes, doses, checkUps, measurements, symptomDefs, triggerDefs, treatments, user, today]);
}

/** What a new report starts from, or undefined while it loads. */
export function useReportStart() {
	const diary = useReportDiary();
	const appointments = useAppointments();
	const questions = useOpenQuestions();
	const reports = useReportList();
	const draft = useLocalValue(REPORT_DRAFT);
	if (!diary || !appointments || !questions || !reports || draft === undefined) return undefined;

	const countIn = ({ from }) => diary.checkIns.filter(({ date }) => date >= from).length;
	const checkInCounts = Object.fromEntries(
		REPORT_RANGES.map((days) => [days, countIn(rangeEnding(diary.today, days))]),
	);
	return { diary, draft, checkInCounts, reports, wishes: wishesFor(appointments.upcoming[0], questions) };
}
