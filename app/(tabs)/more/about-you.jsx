import { Stack } from 'expo-router';
import AboutYouScreen from '@/components/settings/AboutYouScreen';

export default function AboutYouRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'About you' }} />
			<AboutYouScreen />
		</>
	);
}
