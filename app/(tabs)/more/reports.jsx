import { Stack } from 'expo-router';
import ReportListScreen from '@/components/reports/ReportListScreen';

export default function ReportListRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Reports' }} />
			<ReportListScreen />
		</>
	);
}
