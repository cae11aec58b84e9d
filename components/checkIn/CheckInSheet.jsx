import { useState } from 'react';
import CheckInSteps from '@/components/checkIn/CheckInSteps';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useCheckInStart } from '@/hooks/checkIn/useCheckInStart';
import { useDraftRemoval } from '@/hooks/checkIn/useDraftRemoval';
import { longDay } from '@/lib/format';

export default function CheckInSheet({ date, repeat }) {
	const start = useCheckInStart(date);
	const removeDraft = useDraftRemoval(date);
	const [hasRestarted, setHasRestarted] = useState(false);

	if (start && !start.refusal) {
		return (
			<CheckInSteps
				key={hasRestarted}
				start={hasRestarted ? { ...start, draft: null } : start}
				repeat={repeat && Boolean(start.dayBefore)}
				onDiscard={removeDraft}
				onRestart={() => removeDraft().then(() => setHasRestarted(true))}
			/>
		);
	}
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
