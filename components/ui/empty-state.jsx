import { View } from 'react-native';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';

/** Says why there is nothing to show. Its children are the next step. */
export function EmptyState({ icon, title, message, children }) {
	return (
		<View className="gap-3 px-4 py-10">
			<View className="self-center">
				<IconDisc name={icon} size={64} />
			</View>
			<Text variant="title" className="text-center">
				{title}
			</Text>
			<Text variant="muted" className="mb-2 text-center">
				{message}
			</Text>
			{children}
		</View>
	);
}
