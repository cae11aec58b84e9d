import { monthOf } from '@evenkeel/core/dates';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MonthGrid } from '@/components/ui/month-grid';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useFirstDayOfWeek } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';
import { cn } from '@/lib/cn';
import { dayOfMonth, dayWithYear, longDay } from '@/lib/format';

function DayChoice({ date, selected, disabled, onChoose }) {
	return (
		<Pressable
			role="radio"
			aria-label={longDay(date)}
			aria-checked={selected}
			disabled={disabled}
			onPress={() => onChoose(date)}
			className={cn(
				'min-h-11 flex-1 items-center justify-center rounded-lg active:opacity-60',
				selected ? 'bg-primary' : 'bg-card',
				disabled && 'opacity-40',
			)}
		>
			<Text variant="dayNumber" className={selected && 'font-strong text-primary-foreground'}>
				{dayOfMonth(date)}
			</Text>
		</Pressable>
	);
}

/** A date, up to today unless it `allowsFuture`, picked from a calendar that unfolds in place. `clearLabel` lets her set it back to null. */
export function DateField({
	label,
	hint,
	error,
	value,
	onChange,
	placeholder = 'Choose a date',
	clearLabel,
	allowsFuture = false,
}) {
	const today = useToday();
	const firstDayOfWeek = useFirstDayOfWeek();
	const [openMonth, setOpenMonth] = useState(null);
	const shown = value ? dayWithYear(value) : placeholder;

	function toggle() {
		Keyboard.dismiss();
		setOpenMonth(openMonth ? null : monthOf(value ?? today));
	}

	function choose(date) {
		setOpenMonth(null);
		onChange(date);
	}

	return (
		<Field label={label} hint={hint} error={error}>
			<View
				className={cn(
					'flex-row items-center rounded-lg border bg-card',
					error ? 'border-destructive' : 'border-input',
				)}
			>
				<Pressable
					role="button"
					aria-label={`${label}: ${shown}`}
					aria-expanded={Boolean(openMonth)}
					onPress={toggle}
					className="min-h-[46px] flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
				>
					<Icon name="calendar" />
					<Text variant={value ? 'body' : 'muted'} className="flex-1">
						{shown}
					</Text>
				</Pressable>
				{value && clearLabel ? (
					<IconButton
						icon="x"
						size={20}
						color="muted-foreground"
						label={clearLabel}
						onPress={() => choose(null)}
					/>
				) : null}
			</View>
			{openMonth && (
				<MonthGrid
					month={openMonth}
					onMonthChange={setOpenMonth}
					latestMonth={allowsFuture ? undefined : monthOf(today)}
					firstDayOfWeek={firstDayOfWeek}
					renderDay={(date) => (
						<DayChoice
							date={date}
							selected={date === value}
							disabled={!allowsFuture && date > today}
							onChoose={choose}
						/>
					)}
				/>
			)}
		</Field>
	);
}
