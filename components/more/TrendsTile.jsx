import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';
import { useSubjects } from '@/hooks/trends/useSubjects';

export default function TrendsTile() {
	const { leading } = useSubjects();
	return (
		<HubTile
			title="Trends"
			status={leading.name}
			detail="And more, over time"
			tone="mood"
			art="buoys"
			onPress={() => router.navigate('/trends')}
		/>
	);
}
