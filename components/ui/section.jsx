import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A heading over a group of cards. `action` is a small button beside it, and `hint` a caption below. */
export function Section({ title, action, hint, className, children }) {
	return (
		<View className={cn('gap-2', className)}>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="title" className="max-w-full">
					{title}
				</Text>
				{action}
			</View>
			{children}
			{hint ? <Text variant="caption">{hint}</Text> : null}
		</View>
	);
}
