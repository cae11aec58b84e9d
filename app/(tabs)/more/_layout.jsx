import { Stack } from 'expo-router';
import { Platform } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { HEADER_OPTIONS } from '@/constants/navigation';

// A link straight to a page still has More behind it.
export const unstable_settings = { anchor: 'index' };

// On the web the router's own arrow is an image, which would be missing offline.
const backButtonFor = (navigation) => ({
	headerLeft: ({ canGoBack }) =>
		canGoBack && <IconButton icon="arrow-left" label="Back" className="ml-2" onPress={navigation.goBack} />,
});

const screenOptions = ({ navigation }) => ({
	...HEADER_OPTIONS,
	headerBackButtonDisplayMode: 'minimal',
	...(Platform.OS === 'web' && backButtonFor(navigation)),
});

export default function MoreLayout() {
	return (
		<Stack screenOptions={screenOptions}>
			<Stack.Screen name="index" options={{ title: 'More' }} />
		</Stack>
	);
}
