import { listed } from '@evenkeel/core/words';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export default function PageOutline({ outline: { holds, noRoomFor } }) {
	return (
		<Card className="gap-2">
			<Text variant="title">What your page will hold</Text>
			{holds.map((line) => (
				<View key={line} className="flex-row gap-2.5">
					<View className="py-0.5">
						<Icon name="check" size={18} color="treatment" />
					</View>
					<Text className="flex-1">{line}</Text>
				</View>
			))}
			{noRoomFor.length > 0 && (
				<Text variant="caption">
					There is no room for {listed(noRoomFor)}. Fewer rows or questions would make some.
				</Text>
			)}
		</Card>
	);
}
