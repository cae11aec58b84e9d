import { Stack } from 'expo-router';
import { HEADER_OPTIONS } from '@/constants/navigation';

// A link straight to a page still has More behind it.
export const unstable_settings = { anchor: 'index' };

export default function MoreLayout() {
	return (
		<Stack screenOptions={{ ...HEADER_OPTIONS, headerBackButtonDisplayMode: 'minimal' }}>
			<Stack.Screen name="index" options={{ title: 'More' }} />
		</Stack>
	);
}
