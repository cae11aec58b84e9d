import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';

export default function TrendsRow({ subject }) {
	return (
		<List>
			<ActionRow
				icon="bar-chart-2"
				tone="warm"
				title="Trends"
				detail={`${subject?.name ?? 'Your record'}, over months and years`}
				onPress={() =>
					router.navigate({ pathname: '/trends', params: subject ? { subject: subject.id } : {} })
				}
			/>
		</List>
	);
}
