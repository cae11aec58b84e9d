import { View } from 'react-native';
import Benefits from '@/components/purchases/Benefits';
import Offers from '@/components/purchases/Offers';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const REPORT_FIRST = ['report_single', 'plus_month', 'plus_year'];

export default function PurchaseSheet() {
	return (
		<Sheet title="Get a report">
			<View className="gap-2">
				<Text variant="question">One page for your doctor</Text>
				<Text variant="muted">
					Your symptoms over time, what has changed, and questions worth asking. Buy one now, or get reports
					included with Plus.
				</Text>
			</View>
			<Offers products={REPORT_FIRST} />
			<Benefits tier="plus" />
			<Benefits tier="free" />
		</Sheet>
	);
}
