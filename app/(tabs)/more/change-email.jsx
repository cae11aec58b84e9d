import { Stack } from 'expo-router';
import ChangeEmailScreen from '@/components/account/ChangeEmailScreen';

export default function ChangeEmailRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Change email' }} />
			<ChangeEmailScreen />
		</>
	);
}
