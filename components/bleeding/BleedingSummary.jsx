import { daysBetween } from '@evenkeel/core/dates';
import { daysAgo } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';
import { useLastPeriod } from '@/hooks/bleeding/useBleeding';
import { useToday } from '@/hooks/useClock';

export default function BleedingSummary() {
	const today = useToday();
	const start = useLastPeriod()?.start;
	return (
		<List>
			<ActionRow
				icon="droplet"
				title="Periods and cycles"
				detail={start && `Your last period began ${daysAgo(daysBetween(start, today))}`}
				onPress={() => router.navigate('/periods')}
			/>
		</List>
	);
}
