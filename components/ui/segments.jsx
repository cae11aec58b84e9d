import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** One choice among a few `{ value, label, icon, spokenLabel }` options, side by side. */
export function Segments({ label, options, value, onChange, asTabs = false }) {
	return (
		<View
			role={asTabs ? 'tablist' : 'radiogroup'}
			aria-label={label}
			className="flex-row flex-wrap rounded-lg bg-muted p-0.5"
		>
			{options.map((option) => {
				const selected = option.value === value;
				const state = asTabs
					? { role: 'tab', 'aria-selected': selected }
					: { role: 'radio', 'aria-checked': selected };
				return (
					<Pressable
						key={option.label}
						aria-label={option.spokenLabel ?? option.label}
						onPress={() => onChange(option.value)}
						className={cn(
							'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-md px-1.5 active:opacity-70',
							selected ? 'bg-primary' : 'bg-muted',
						)}
						{...state}
					>
						{option.icon && (
							<Icon name={option.icon} size={14} color={selected ? 'primary-foreground' : 'foreground'} />
						)}
						<Text variant="strong" className={cn('text-sm', selected && 'text-primary-foreground')}>
							{option.label}
						</Text>
					</Pressable>
				);
			})}
		</View>
	);
}
