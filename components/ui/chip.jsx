import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { inHerEnglish } from '@/services/english';

const ICONS = { checkbox: ['plus', 'check'], radio: ['circle', 'check-circle'] };

/** It has an icon in both states, so that choosing one never moves its neighbours under her thumb. */
export function Chip({ label, selected, role = 'checkbox', onPress }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			aria-checked={selected}
			onPress={onPress}
			className={cn(
				'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-3xl border py-1.5 pl-3 pr-4 active:opacity-70',
				selected ? 'border-primary bg-accent' : 'border-input bg-card',
			)}
		>
			<Icon
				name={ICONS[role][selected ? 1 : 0]}
				size={16}
				color={selected ? 'primary' : 'muted-foreground'}
			/>
			<Text tone={selected ? 'primary' : undefined} className="shrink">
				{label}
			</Text>
		</Pressable>
	);
}

export function ChipRow({ label, role = 'group', children }) {
	return (
		<View role={role} aria-label={inHerEnglish(label)} className="flex-row flex-wrap gap-2">
			{children}
		</View>
	);
}

/** One choice among `{ value, label }` options. */
export function ChipChoice({ label, options, value, onChange }) {
	return (
		<ChipRow role="radiogroup" label={label}>
			{options.map((option) => (
				<Chip
					key={option.label}
					role="radio"
					label={option.label}
					selected={option.value === value}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ChipRow>
	);
}

/** Any number of choices among `{ value, label }` options. */
export function ChipToggles({ label, options, values, onChange }) {
	const toggle = (value) =>
		onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
	return (
		<ChipRow label={label}>
			{options.map((option) => (
				<Chip
					key={option.value}
					label={option.label}
					selected={values.includes(option.value)}
					onPress={() => toggle(option.value)}
				/>
			))}
		</ChipRow>
	);
}
