import CheckInSteps from '@/components/checkIn/CheckInSteps';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useCheckInStart } from '@/hooks/checkIn/useCheckInStart';
import { longDay } from '@/lib/format';

export default function CheckInSheet({ date, repeat }) {
	const start = useCheckInStart(date);
	if (start && !start.refusal)
		return <CheckInSteps start={start} repeat={repeat && Boolean(start.dayBefore)} />;
	return (
		<Sheet title="Check-in" subtitle={longDay(date)}>
			{start ? (
				<EmptyState icon="calendar" title="No check-in for this day" message={start.refusal} />
			) : (
				<Skeleton />
			)}
		</Sheet>
	);
}
