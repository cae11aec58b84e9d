import { Stack } from 'expo-router';
import ImportScreen from '@/components/transfer/ImportScreen';

export default function ImportRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Import or restore' }} />
			<ImportScreen />
		</>
	);
}
