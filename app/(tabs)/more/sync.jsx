import { Stack } from 'expo-router';
import SyncScreen from '@/components/sync/SyncScreen';

export default function SyncRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Sync' }} />
			<SyncScreen />
		</>
	);
}
