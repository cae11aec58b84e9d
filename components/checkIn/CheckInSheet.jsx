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
	const [restart, setRestart] = useState(null);
	const { remove, removeWithUndo } = useDraftRemoval(date, (draft) =>
		setRestart((last) => ({ draft, count: (last?.count ?? 0) + 1 })),
	);

	if (start && !start.refusal) {
		const { draft } = restart ?? start;
		const wantsRepeat = Boolean(draft?.isRepeat) || (repeat && !restart);
		return (
			<CheckInSteps
				key={restart?.count}
				start={{ ...start, draft }}
				isRepeat={wantsRepeat && !start.saved && Boolean(start.dayBefore)}
				onDiscard={remove}
				onRestart={removeWithUndo}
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
