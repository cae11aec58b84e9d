import { Stack } from 'expo-router';
import PlanScreen from '@/components/purchases/PlanScreen';

export default function PlanRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Plan & purchases' }} />
			<PlanScreen />
		</>
	);
}
