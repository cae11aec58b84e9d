import { Stack } from 'expo-router';
import DevicesScreen from '@/components/account/DevicesScreen';

export default function DevicesRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Your devices' }} />
			<DevicesScreen />
		</>
	);
}
