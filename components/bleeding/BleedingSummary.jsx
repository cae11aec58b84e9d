import { daysBetween } from '@evenkeel/core/dates';
import { timeAgo } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';
import { useLastPeriod } from '@/hooks/bleeding/useBleeding';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useToday } from '@/hooks/useClock';

export default function BleedingSummary() {
	const today = useToday();
	const { title, lastBegan } = useBleedingWords();
	const start = useLastPeriod()?.start;
	return (
		<List>
			<ActionRow
				icon="droplet"
				title={title}
				detail={start && `${lastBegan} ${timeAgo(daysBetween(start, today))}`}
				onPress={() => router.navigate('/periods')}
			/>
		</List>
	);
}
