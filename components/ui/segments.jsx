import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { useTone } from '@/lib/theme';
import { inHerEnglish } from '@/services/english';

/** One choice among a few `{ value, label, icon, spokenLabel }` options, side by side. With a `tone`, it is an answer. */
export function Segments({ label, options, value, onChange, tone, asTabs = false }) {
	const { ink } = useTone(tone ?? 'primary');
	return (
		<View
			role={asTabs ? 'tablist' : 'radiogroup'}
			aria-label={inHerEnglish(label)}
			className={cn('flex-row flex-wrap', tone ? 'gap-1' : 'rounded-lg bg-muted p-0.5')}
		>
			{options.map((option) => {
				const selected = option.value === value;
				const icon = tone && selected ? 'check' : option.icon;
				const state = asTabs
					? { role: 'tab', 'aria-selected': selected }
					: { role: 'radio', 'aria-checked': selected };
				return (
					<Pressable
						key={option.label}
						aria-label={option.spokenLabel ?? option.label}
						onPress={() => onChange(option.value)}
						className={cn(
							'min-h-11 grow flex-row items-center justify-center rounded-md bg-muted active:opacity-70',
							tone ? 'min-w-[28%] gap-1 px-1' : 'gap-1.5 px-1.5',
							// The tick's room is always kept, so that choosing moves nothing under her thumb.
							tone && !icon && 'px-[13px]',
						)}
						style={selected ? { backgroundColor: ink } : undefined}
						{...state}
					>
						{icon && <Icon name={icon} size={14} color={selected ? 'primary-foreground' : 'foreground'} />}
						<Text variant="strong" className={selected && 'text-primary-foreground'}>
							{option.label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
