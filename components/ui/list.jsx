import { inHerEnglish } from '@/services/english';
import { Children } from 'react';
import { Switch } from 'react-native';
import { nameProps } from '@/components/ui/aria';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { PALETTE } from '@/lib/palette';
import { useColors, useHasLargeText } from '@/lib/theme';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

/** Rows in one card, with a rule between them. */
export function List({ children, ...props }) {
	return (
		<View className="overflow-hidden rounded-xl bg-card" {...props}>
			{Children.toArray(children).map((row, index) => (
				<View key={row.key}>
					{index > 0 && <View className="mx-4 h-px bg-muted" />}
					{row}
				</View>
			))}
		</View>
	);
}

function RowText({ icon, tone, title, detail, value, isDanger }) {
	const hasLargeText = useHasLargeText();
	return (
		<>
			{icon && !hasLargeText && <IconDisc name={icon} tone={isDanger ? 'destructive' : tone} size={36} />}
			<View className="min-w-[76px] flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<View className="max-w-full">
					<Text variant={icon ? 'strong' : 'body'} className={isDanger && 'text-destructive'}>
						{title}
					</Text>
					{detail ? <Text variant="caption">{detail}</Text> : null}
				</View>
				{value ? (
					<Text variant="muted" className="max-w-full">
						{value}
					</Text>
				) : null}
			</View>
		</>
	);
}

/** A row that shows a `value`, or its children at the end, or below when they do not fit. */
export function Row({ children, ...text }) {
	return (
		<View className={cn(ROW_CLASSES, children && 'flex-wrap content-center justify-end gap-y-1 py-1.5')}>
			<RowText {...text} />
			{children}
		</View>
	);
}

/** A row that opens something or acts. */
export function ActionRow({ onPress, disabled, endIcon = 'chevron-right', ...text }) {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			disabled={disabled}
			className={cn(ROW_CLASSES, 'bg-card active:bg-muted', disabled && 'opacity-40')}
		>
			<RowText {...text} />
			{endIcon && <Icon name={endIcon} color="muted-foreground" />}
		</Pressable>
	);
}

export function SwitchRow({ checked, onChange, disabled, ...text }) {
	const colors = useColors();
	const thumb = colors === PALETTE.late ? colors.foreground : PALETTE.light.card;
	return (
		<View className="flex-row items-center pr-4">
			{/* The words are a larger target for her thumb. A screen reader needs only the switch. */}
			<Pressable
				accessible={false}
				tabIndex={-1}
				onPress={disabled ? undefined : () => onChange(!checked)}
				className={cn(ROW_CLASSES, 'flex-1 pr-3 active:opacity-70')}
			>
				<RowText {...text} />
			</Pressable>
			<Switch
				{...nameProps(inHerEnglish(text.title))}
				value={checked}
				onValueChange={onChange}
				disabled={disabled}
				trackColor={{ false: colors.input, true: colors.primary }}
				ios_backgroundColor={colors.input}
				thumbColor={thumb}
				activeThumbColor={thumb}
			/>
		</View>
	);
}

/** One choice among `{ value, label, detail, picture }` options, as full-width rows. */
export function RadioList({ label, options, value, onChange }) {
	return (
		<List role="radiogroup" aria-label={inHerEnglish(label)}>
			{options.map((option) => {
				const selected = option.value === value;
				return (
					<Pressable
						key={option.label}
						role="radio"
						aria-checked={selected}
						onPress={() => onChange(option.value)}
						className={cn(ROW_CLASSES, 'gap-1 active:opacity-70', selected ? 'bg-accent' : 'bg-card')}
					>
						{option.picture}
						<RowText title={option.label} detail={option.detail} />
						<Icon
							name={selected ? 'check-circle' : 'circle'}
							size={22}
							color={selected ? 'primary' : 'input'}
						/>
					</Pressable>
				);
			})}
		</List>
	);
}
