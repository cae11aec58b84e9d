import { LIMITS } from '@evenkeel/core/limits';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
import { useController } from 'react-hook-form';
import { ChipToggles } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { ActionRow, List, Row, SwitchRow } from '@/components/ui/list';
import { NumberInput } from '@/components/ui/number-input';
import { TimePicker } from '@/components/ui/time-picker';
import { useFirstDayOfWeek } from '@/hooks/diary/useUser';
import { weekdayName } from '@/lib/format';

const SPARE_TIMES = [20, 8, 14, 22, 12, 18, 10, 16, 6, 21, 9, 15].map(
	(hour) => `${String(hour).padStart(2, '0')}:00`,
);
const SHORTEST_MONTH = 28;
const USUAL_LOADING_DAYS = 14;

const DAY_ONE_LABELS = { cycle: 'Day 1 of a cycle', every: 'The last or next one', pack: 'Day 1 of a pack' };

function Weekdays({ routine: { weekdays, loadingDays }, faults, canLoad, onChange }) {
	const firstDay = useFirstDayOfWeek();
	const options = Array.from({ length: 7 }, (_, index) => ({
		value: (firstDay + index) % 7 || 7,
		label: weekdayName(firstDay + index),
	}));
	const isLoading = loadingDays !== 0;
	return (
		<>
			<Field label="On these days" error={faults.weekdays}>
				<ChipToggles
					label="On these days"
					options={options}
					values={weekdays}
					onChange={(days) => onChange({ weekdays: [...days].sort() })}
				/>
			</Field>
			{(canLoad || isLoading) && (
				<List>
					<SwitchRow
						title="Every day at first"
						checked={isLoading}
						onChange={(isOn) => onChange({ loadingDays: isOn ? USUAL_LOADING_DAYS : 0 })}
					/>
				</List>
			)}
			{isLoading && (
				<NumberInput
					label="For how many days?"
					value={loadingDays}
					error={faults.loadingDays}
					onChange={(days) => onChange({ loadingDays: days })}
				/>
			)}
		</>
	);
}

function DaySpan({ labels, days, error, hint, onChange }) {
	return (
		<Field error={error} hint={hint}>
			<View className="flex-row items-end gap-3">
				{['first', 'last'].map((end, index) => (
					<View key={end} className="flex-1">
						<NumberInput
							label={labels[index]}
							value={days?.[end] ?? null}
							onChange={(day) => onChange({ [end]: day })}
						/>
					</View>
				))}
			</View>
		</Field>
	);
}

function CombinedDays({ control, days }) {
	const { field, fieldState } = useController({ control, name: 'combinedDays' });

	function change(end) {
		const next = { ...days, ...end };
		field.onChange(next.first || next.last ? next : null);
	}

	return (
		<DaySpan
			labels={['Progestogen from day', 'Progestogen to day']}
			hint="The days of the 28 that hold both hormones. The leaflet says which."
			days={days}
			error={(fieldState.error?.first ?? fieldState.error?.last)?.message}
			onChange={change}
		/>
	);
}

function Times({ times, error, onChange }) {
	const labelOf = (index) => (times.length > 1 ? `Time ${index + 1}` : 'Time');
	return (
		<Field error={error}>
			<List>
				{times.map((time, index) => (
					<Row key={index} icon="clock" tone="treatment" title={labelOf(index)}>
						<TimePicker
							label={labelOf(index)}
							value={time}
							onChange={(chosen) => onChange(times.map((each, at) => (at === index ? chosen : each)))}
						/>
						{times.length > 1 && (
							<IconButton
								icon="x"
								size={20}
								color="muted-foreground"
								label={`Remove time ${index + 1}`}
								onPress={() => onChange(times.filter((_, at) => at !== index))}
							/>
						)}
					</Row>
				))}
				{times.length < LIMITS.dosesPerDay && (
					<ActionRow
						icon="plus"
						title="Add another time of day"
						endIcon={null}
						onPress={() => onChange([...times, SPARE_TIMES.find((time) => !times.includes(time))])}
					/>
				)}
			</List>
		</Field>
	);
}

/** The details that a rhythm needs. `onChange` takes the fields of the routine that changed. */
export default function RoutineFields({ control, answers, start, faults, onChange }) {
	const { routine } = answers;
	const { rhythm } = routine;
	const { medicineClass, form, combinedDays } = medicineOf(answers);
	const isPack = medicineClass === 'combinedSequential';
	const dayOneLabel = DAY_ONE_LABELS[rhythm] ?? (isPack && DAY_ONE_LABELS.pack);
	return (
		<>
			{rhythm === 'weekdays' && (
				<Weekdays routine={routine} faults={faults} canLoad={form !== 'patch'} onChange={onChange} />
			)}
			{['every', 'cycle'].includes(rhythm) && (
				<NumberInput
					label={rhythm === 'cycle' ? 'Days in a cycle' : 'Days from one to the next'}
					value={routine.length}
					error={faults.length}
					onChange={(length) => onChange({ length })}
				/>
			)}
			{['cycle', 'monthly'].includes(rhythm) && (
				<DaySpan
					labels={['From day', 'To day']}
					days={routine}
					error={faults.first ?? faults.last}
					hint={
						rhythm === 'monthly' &&
						routine.last > SHORTEST_MONTH &&
						'A month that lacks a day has no dose for it.'
					}
					onChange={onChange}
				/>
			)}
			{isPack && <CombinedDays control={control} days={combinedDays} />}
			{dayOneLabel && (
				<DateField
					allowsFuture
					label={dayOneLabel}
					hint={rhythm === 'cycle' && 'Cycles are counted from this day. A bleed never moves it.'}
					value={routine.dayOne ?? start}
					onChange={(dayOne) => onChange({ dayOne })}
				/>
			)}
			<Times times={routine.times} error={faults.times} onChange={(times) => onChange({ times })} />
		</>
	);
}
