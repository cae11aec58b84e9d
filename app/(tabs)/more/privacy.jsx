import { Stack } from 'expo-router';
import PrivacyScreen from '@/components/privacy/PrivacyScreen';

export default function PrivacyRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Privacy' }} />
			<PrivacyScreen />
		</>
	);
}
