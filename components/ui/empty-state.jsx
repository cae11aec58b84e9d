import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Says why there is nothing to show. Its children are the next step. */
export function EmptyState({ icon, title, message, children }) {
	return (
		<View className="gap-3 px-4 py-10">
			<View className="h-16 w-16 items-center justify-center self-center rounded-full bg-accent">
				<Icon name={icon} size={28} />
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
