import { REPORT_RANGES, tooFewCheckIns } from '@evenkeel/core/reports/rules';
import { router } from 'expo-router';
import ReportForm from '@/components/reports/ReportForm';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useReportStart } from '@/hooks/reports/useReportStart';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useOnceLoaded } from '@/hooks/useOnceLoaded';

const LONGEST = REPORT_RANGES.at(-1);

function TooFew({ shortfall }) {
	if (!useHasWholeDiary()) return <DiaryOnItsWay />;
	return (
		<EmptyState icon="edit-3" title="A few more days first" message={shortfall}>
			<Button variant="secondary" onPress={() => router.dismissTo('/calendar')}>
				Add days in the calendar
			</Button>
		</EmptyState>
	);
}

export default function NewReportSheet() {
	const start = useOnceLoaded(useReportStart());
	const shortfall = start && tooFewCheckIns(start.checkInCounts[LONGEST], LONGEST);
	if (start && !shortfall) return <ReportForm start={start} />;
	return <Sheet title="New report">{start ? <TooFew shortfall={shortfall} /> : <Skeleton />}</Sheet>;
}
