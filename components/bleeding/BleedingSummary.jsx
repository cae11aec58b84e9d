import { router } from 'expo-router';
import { lastBegan } from '@/components/bleeding/lastBegan';
import { ActionRow, List } from '@/components/ui/list';
import { useBleedingHistoryAhead } from '@/hooks/bleeding/useBleedingHistory';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useLastBleed } from '@/hooks/bleeding/useLastBleed';
import { useToday } from '@/hooks/useClock';

export default function BleedingSummary() {
	const today = useToday();
	const { title } = useBleedingWords();
	const bleed = useLastBleed()?.bleed;
	useBleedingHistoryAhead(Boolean(bleed));
	const words = bleed && lastBegan(bleed, today);
	return (
		<List>
			<ActionRow
				icon="droplet"
				tone="period"
				title={title}
				detail={words && `${words.lead} ${words.when}`}
				onPress={() => router.navigate('/periods')}
			/>
		</List>
	);
}
