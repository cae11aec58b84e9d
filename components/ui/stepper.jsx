import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';
import { useHasLargeText, useIsNarrow } from '@/lib/theme';

function Fewer({ label, value, onChange, min, step = 1, start = min, lowStart = start }) {
	return (
		<IconButton
			icon="minus"
			label={`Fewer ${label}`}
			repeatable
			className="bg-accent"
			disabled={value === min}
			onPress={() => onChange(value === null ? lowStart : value - step)}
		/>
	);
}

function More({ label, value, onChange, min, max, step = 1, start = min }) {
	return (
		<IconButton
			icon="plus"
			label={`More ${label}`}
			repeatable
			className="bg-accent"
			disabled={value === max}
			onPress={() => onChange(value === null ? start : value + step)}
		/>
	);
}

/** A number set without typing, from `min` to `max` by `step`. From null it goes to `start`, or down to `lowStart`. */
export function Stepper({ describe, ...steps }) {
	return (
		<View className="flex-row items-center gap-2 rounded-xl bg-card p-2">
			<Fewer {...steps} />
			<Text
				variant={steps.value === null ? 'muted' : 'strong'}
				aria-live="polite"
				className="flex-1 text-center"
			>
				{describe(steps.value)}
			</Text>
			<More {...steps} />
		</View>
	);
}

/** A Stepper as a row of a List, for an answer that she can leave out or take back. */
export function StepperRow({ icon, tone, title, describe, ...steps }) {
	const { label, value, onChange } = steps;
	const hasLargeText = useHasLargeText();
	const isNarrow = useIsNarrow();
	return (
		<View className="flex-row flex-wrap items-center justify-end gap-x-2 px-3 py-2">
			{!hasLargeText && !isNarrow && <IconDisc name={icon} tone={tone} size={36} />}
			<View className={hasLargeText ? 'w-full' : 'flex-1 pl-1'}>
				<Text variant="strong">{title}</Text>
				<Text
					variant={value === null ? 'muted' : 'strong'}
					tone={value === null ? 'other' : tone}
					aria-live="polite"
				>
					{value === null ? NOT_RECORDED : describe(value)}
				</Text>
			</View>
			{value !== null && (
				<IconButton
					icon="x"
					size={18}
					color="muted-foreground"
					label={`Clear ${label}`}
					className="-mx-2"
					onPress={() => onChange(null)}
				/>
			)}
			<Fewer {...steps} />
			<More {...steps} />
		</View>
	);
}
