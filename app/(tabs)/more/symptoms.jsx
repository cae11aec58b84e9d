import { Stack } from 'expo-router';
import SymptomsScreen from '@/components/lists/SymptomsScreen';

export default function SymptomsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Symptoms' }} />
			<SymptomsScreen />
		</>
	);
}
