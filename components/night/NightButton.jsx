import { View } from '@/components/ui/elements';
import { IconDisc } from '@/components/ui/icon-disc';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/lib/theme';

/** Large enough to find in the dark, without glasses. */
export default function NightButton({ icon, title, detail, onPress }) {
	const hasLargeText = useHasLargeText();
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="min-h-[120px] grow flex-row items-center gap-5 rounded-[24px] border border-input bg-card px-5 py-3 active:opacity-70"
		>
			{!hasLargeText && <IconDisc name={icon} size={68} />}
			<View className="flex-1">
				<Text variant="heading" role={undefined} aria-level={undefined}>
					{title}
				</Text>
				<Text variant="lead" tone="other">
					{detail}
				</Text>
			</View>
		</Pressable>
	);
}
