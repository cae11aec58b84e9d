import { Stack } from 'expo-router';
import LibraryScreen from '@/components/library/LibraryScreen';

export default function LibraryRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Library' }} />
			<LibraryScreen />
		</>
	);
}
