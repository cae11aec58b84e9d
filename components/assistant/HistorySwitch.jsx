import { router } from 'expo-router';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { SwitchRow } from '@/components/ui/list';

export default function HistorySwitch({ asking: { usesHistory, setUsesHistory } }) {
	return (
		<View className="-my-2.5 -ml-4 flex-row items-center">
			<View className="flex-1">
				<SwitchRow title="Use my history" checked={usesHistory} onChange={setUsesHistory} />
			</View>
			<IconButton
				icon="info"
				label="See what is shared"
				size={22}
				onPress={() => router.navigate('/shared-history')}
			/>
		</View>
	);
}
