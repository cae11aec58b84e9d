import { Stack } from 'expo-router';
import { usePrefetch } from '@/components/entry/usePrefetch';
import { useSheetOptions } from '@/hooks/useSheetOptions';

/** Only the routes of her `place` exist, so any other address leads to its first screen. */
export default function RootStack({ place }) {
	const sheetOptions = useSheetOptions();
	usePrefetch();
	return (
		<Stack screenOptions={{ headerShown: false }}>
			<Stack.Protected guard={place === 'welcome'}>
				<Stack.Screen name="(auth)/welcome" />
			</Stack.Protected>
			<Stack.Protected guard={place === 'onboarding'}>
				<Stack.Screen name="(auth)/onboarding" />
			</Stack.Protected>
			<Stack.Protected guard={place === 'diary'}>
				<Stack.Screen name="(tabs)" />
				<Stack.Screen name="(sheets)" options={sheetOptions} />
			</Stack.Protected>
		</Stack>
	);
}
