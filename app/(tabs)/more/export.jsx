import { Stack } from 'expo-router';
import ExportScreen from '@/components/transfer/ExportScreen';

export default function ExportRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Export' }} />
			<ExportScreen />
		</>
	);
}
