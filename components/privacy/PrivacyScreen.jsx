import { router } from 'expo-router';
import Facts from '@/components/privacy/Facts';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { PRIVACY_FACTS } from '@/constants/privacy';

export default function PrivacyScreen() {
	return (
		<Screen className="gap-6">
			<Text variant="lead">
				Your diary is yours. Evenkeel has no ads and no trackers, and never sells your data.
			</Text>
			{Object.entries(PRIVACY_FACTS).map(([title, facts]) => (
				<Facts key={title} title={title} facts={facts} />
			))}
			<Button variant="secondary" icon="share" onPress={() => router.navigate('/more/export')}>
				Export a copy
			</Button>
		</Screen>
	);
}
