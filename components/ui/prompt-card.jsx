import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { useHasLargeText } from '@/lib/theme';

/** A card that suggests one thing. Its children are small buttons, and `onDismiss` adds a cross. */
export function PromptCard({ icon, tone, title, message, onDismiss, dismissLabel = 'Not now', children }) {
	const hasLargeText = useHasLargeText();
	return (
		<Card>
			<View className={cn('flex-row gap-3', onDismiss && '-mr-2.5')}>
				{!hasLargeText && <IconDisc name={icon} tone={tone} />}
				<View className="flex-1 justify-center">
					<Text variant="strong" role="heading" aria-level={2}>
						{title}
					</Text>
					{message ? <Text variant="muted">{message}</Text> : null}
				</View>
				{onDismiss && (
					<IconButton
						icon="x"
						size={20}
						color="muted-foreground"
						label={dismissLabel}
						className="-my-2.5 -ml-2.5"
						onPress={onDismiss}
					/>
				)}
			</View>
			{children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
		</Card>
	);
}
