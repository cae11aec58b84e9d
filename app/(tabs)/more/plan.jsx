import { Stack } from 'expo-router';
import PlanScreen from '@/components/plan/PlanScreen';

export default function PlanRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Plan & purchases' }} />
			<PlanScreen />
		</>
	);
}
