import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** Larger and dimmer than the app's other buttons, for a tap in the dark without glasses. */
export default function GuideButton({ isQuiet = false, onPress, children }) {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className={cn(
				'min-h-[56px] justify-center rounded-lg px-4 py-2 active:opacity-70',
				!isQuiet && 'bg-accent',
			)}
		>
			<Text variant="strong" className={cn('text-center text-lg', isQuiet && 'text-primary')}>
				{children}
			</Text>
		</Pressable>
	);
}
