import { Stack } from 'expo-router';
import DeleteAccountScreen from '@/components/privacy/DeleteAccountScreen';

export default function DeleteAccountRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Delete account' }} />
			<DeleteAccountScreen />
		</>
	);
}
