import { Stack } from 'expo-router';
import GuidesScreen from '@/components/guides/GuidesScreen';

export default function GuidesRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Guides' }} />
			<GuidesScreen />
		</>
	);
}
