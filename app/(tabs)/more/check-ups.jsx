import { Stack } from 'expo-router';
import CheckUpsScreen from '@/components/checkUps/CheckUpsScreen';

export default function CheckUpsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Check-ups' }} />
			<CheckUpsScreen />
		</>
	);
}
