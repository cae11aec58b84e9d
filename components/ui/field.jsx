import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A label above a control or a group of cards, with its error or hint below. */
export function Field({ label, hint, error, className, children }) {
	return (
		<View className={cn('gap-2', className)}>
			{label ? <Text variant="label">{label}</Text> : null}
			{children}
			{error ? <Text variant="error">{error}</Text> : null}
			{hint && !error ? <Text variant="caption">{hint}</Text> : null}
		</View>
	);
}
