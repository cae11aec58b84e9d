import { addDays } from '@evenkeel/core/dates';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useDraftRemoval } from '@/hooks/checkIn/useDraftRemoval';
import { longDay } from '@/lib/format';

export default function UnfinishedCheckIn({ value: { date, isEdit }, today }) {
	const { removeWithUndo } = useDraftRemoval(date);
	const day = { [today]: 'today', [addDays(today, -1)]: 'yesterday' }[date] ?? longDay(date);
	return (
		<PromptCard
			icon="edit-2"
			title={isEdit ? 'A change is not saved yet' : 'A check-in is half done'}
			message={`What you entered for ${day} is still here.`}
		>
			<Button variant="secondary" size="small" onPress={() => router.navigate(`/check-in/${date}`)}>
				Finish it
			</Button>
			<Button variant="ghost" size="small" onPress={removeWithUndo}>
				Let it go
			</Button>
		</PromptCard>
	);
}
