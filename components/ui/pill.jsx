import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A compact choice of what a screen shows. With `isOpen` set either way, it unfolds a longer list. */
export function Pill({ label, spokenLabel, selected = false, isOpen, onPress }) {
	const unfolds = isOpen !== undefined;
	return (
		<Pressable
			{...(unfolds
				? { role: 'button', 'aria-expanded': isOpen }
				: { role: 'radio', 'aria-checked': selected })}
			aria-label={spokenLabel ?? label}
			onPress={onPress}
			className={cn(
				'min-h-11 min-w-11 max-w-full grow flex-row items-center justify-center gap-1 rounded-3xl border px-2.5 py-1.5 active:opacity-70',
				selected ? 'border-primary bg-accent' : 'border-input bg-card',
			)}
		>
			{selected && !unfolds && <Icon name="check" size={16} />}
			<Text variant={selected ? 'strong' : 'body'} tone={selected ? 'primary' : undefined} className="shrink">
				{label}
			</Text>
			{unfolds && (
				<Icon
					name={isOpen ? 'chevron-up' : 'chevron-down'}
					size={16}
					color={selected ? 'primary' : 'foreground'}
				/>
			)}
		</Pressable>
	);
}
