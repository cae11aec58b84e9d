import { Stack } from 'expo-router';
import MeasurementsScreen from '@/components/measurements/MeasurementsScreen';

export default function MeasurementsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Measurements' }} />
			<MeasurementsScreen />
		</>
	);
}
