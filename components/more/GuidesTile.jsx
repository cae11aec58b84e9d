import { GUIDES } from '@evenkeel/core/guides/catalogue';
import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';

export default function GuidesTile() {
	return (
		<HubTile
			title="Guides"
			status={`${GUIDES.length} ways to settle`}
			detail="Heat, worry, sleep"
			tone="primary"
			art="boat"
			onPress={() => router.navigate('/more/guides')}
		/>
	);
}
