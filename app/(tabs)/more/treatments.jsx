import { Stack } from 'expo-router';
import TreatmentsScreen from '@/components/treatments/TreatmentsScreen';

export default function TreatmentsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Treatments' }} />
			<TreatmentsScreen />
		</>
	);
}
