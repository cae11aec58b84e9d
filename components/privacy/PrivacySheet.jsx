import { useNavigation } from 'expo-router';
import Facts from '@/components/privacy/Facts';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PRIVACY_FACTS } from '@/constants/privacy';

export default function PrivacySheet() {
	const navigation = useNavigation();

	// Opened by its address, it closes to the first screen open to her: Welcome, Onboarding or Today.
	function close() {
		if (navigation.canGoBack()) navigation.goBack();
		else navigation.replace(navigation.getState().routeNames[0]);
	}

	return (
		<Sheet title="Privacy" onClose={close} scrollProps={{ tabIndex: 0 }}>
			<Text variant="lead">
				Your diary is yours. Evenkeel has no ads and no trackers, and never sells your data.
			</Text>
			{Object.entries(PRIVACY_FACTS).map(([title, facts]) => (
				<Facts key={title} title={title} facts={facts} />
			))}
		</Sheet>
	);
}
