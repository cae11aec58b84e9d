import PrivacyLink from '@/components/privacy/PrivacyLink';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { openLink } from '@/lib/openLink';
import { appStore } from '@/services/purchases/appStore';

/** What both stores require beside a subscription. `price` includes its period. */
export default function RenewalTerms({ price }) {
	return (
		<View>
			<Text variant="caption" className="text-center">
				You pay through {appStore.name} when you confirm. Plus then renews automatically at {price}, unless
				you cancel there at least 24 hours before it is due.
			</Text>
			<View className="flex-row flex-wrap justify-center">
				<PrivacyLink />
				{appStore.termsUrl && (
					<Button
						variant="ghost"
						onPress={() => openLink(appStore.termsUrl, 'That page could not be opened.')}
					>
						Terms of use
					</Button>
				)}
			</View>
		</View>
	);
}
