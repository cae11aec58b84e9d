import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

/** A number set without typing. From null, either button goes to `start`. */
export function Stepper({ label, value, onChange, describe, min, max, step = 1, start = min }) {
	const move = (change) => onChange(value === null ? start : value + change);
	return (
		<View className="flex-row items-center gap-2 rounded-xl bg-card p-2">
			<IconButton
				icon="minus"
				label={`Fewer ${label}`}
				repeatable
				className="bg-accent"
				disabled={value === min}
				onPress={() => move(-step)}
			/>
			<Text variant={value === null ? 'muted' : 'strong'} aria-live="polite" className="flex-1 text-center">
				{describe(value)}
			</Text>
			<IconButton
				icon="plus"
				label={`More ${label}`}
				repeatable
				className="bg-accent"
				disabled={value === max}
				onPress={() => move(step)}
			/>
		</View>
	);
}
