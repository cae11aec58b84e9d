import { useDraftRemoval } from '@/hooks/checkIn/useDraftRemoval';
import { entryRefusal } from '@evenkeel/core/diary/checkIns';
import { router } from 'expo-router';
import { useState } from 'react';
import CheckInDetails from '@/components/calendar/CheckInDetails';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { View } from '@/components/ui/elements';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useRemoval } from '@/hooks/diary/useRemoval';

export default function DayCheckIn({ date, today }) {
	const checkIn = useCheckIn(date);
	const remove = useRemoval('checkIns', 'Check-in deleted');
	const draft = useDraftRemoval(date);
	const [isConfirming, setIsConfirming] = useState(false);
	const refusal = entryRefusal(date, today);
	const openForm = () => router.navigate(`/check-in/${date}`);

	function confirmRemoval() {
		setIsConfirming(false);
		remove(checkIn);
		draft.remove();
	}

	if (checkIn === undefined) return <Skeleton cards={1} />;
	return (
		<Section title="Check-in">
			{checkIn ? (
				<>
					<CheckInDetails checkIn={checkIn} />
					<View className="flex-row flex-wrap gap-2">
						<Button variant="secondary" icon="edit-2" className="grow" onPress={openForm}>
							Edit check-in
						</Button>
						<Button variant="danger" aria-label="Delete check-in" onPress={() => setIsConfirming(true)}>
							Delete
						</Button>
					</View>
					<ConfirmDialog
						open={isConfirming}
						title="Delete this check-in?"
						message="Its sleep, mood, symptoms and note will be removed. The day's episodes stay."
						confirmLabel="Delete it"
						onConfirm={confirmRemoval}
						onCancel={() => setIsConfirming(false)}
					/>
				</>
			) : (
				<Card>
					<Text variant="muted">Not recorded. {refusal}</Text>
					{!refusal && <Button onPress={openForm}>Add a check-in</Button>}
				</Card>
			)}
		</Section>
	);
}
