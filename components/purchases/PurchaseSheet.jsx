import Benefits from '@/components/purchases/Benefits';
import Offers from '@/components/purchases/Offers';
import { View } from '@/components/ui/elements';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const REPORT_FIRST = ['report_single', 'plus_month', 'plus_year'];

/** Its children show what she would get. */
export default function PurchaseSheet({ children }) {
	return (
		<Sheet title="Get a report">
			<View className="gap-2">
				<Text variant="question">One page for your doctor</Text>
				<Text variant="muted">Buy one now, or get reports included with Plus.</Text>
			</View>
			{children}
			<Offers products={REPORT_FIRST} />
			<Benefits tier="plus" />
			<Benefits tier="free" />
		</Sheet>
	);
}
