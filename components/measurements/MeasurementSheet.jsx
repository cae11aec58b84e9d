import { isVeryHigh, WEIGHT_UNITS } from '@evenkeel/core/measurements/measurements';
import { measurementSchema } from '@evenkeel/core/schemas/measurement';
import { useController, useWatch } from 'react-hook-form';
import HighPressureAdvice from '@/components/measurements/HighPressureAdvice';
import { DateField } from '@/components/ui/date-field';
import { View } from '@/components/ui/elements';
import { FormSheet } from '@/components/ui/form-sheet';
import { NumberInput } from '@/components/ui/number-input';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { TileRow } from '@/components/ui/tile';
import { useMeasurementForm } from '@/hooks/measurements/useMeasurementForm';
import { useMeasurements } from '@/hooks/measurements/useMeasurements';
import { optionsOf } from '@/lib/options';
import { useHasLargeText } from '@/lib/theme';

const TITLE = 'New measurement';
const ENOUGH_TO_FIND_HER_UNIT = 60;

const possiblePressure = measurementSchema.pick({ systolic: true, diastolic: true });

function Figure({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name });
	return (
		<View className={useHasLargeText() ? 'w-full' : 'grow basis-[40%]'}>
			<NumberInput
				value={field.value}
				onChange={field.onChange}
				error={fieldState.error?.message}
				{...props}
			/>
		</View>
	);
}

function MeasurementForm({ earlier }) {
	const sheet = useMeasurementForm(earlier);
	const { control } = sheet.form;
	const { field: date } = useController({ control, name: 'date' });
	const { field: unit } = useController({ control, name: 'weightUnit' });
	const [systolic, diastolic] = useWatch({ control, name: ['systolic', 'diastolic'] });
	const pressure = { systolic, diastolic };
	return (
		<FormSheet home="/more/measurements" title={TITLE} sheet={sheet}>
			<Section title="Blood pressure" hint="In mmHg, after sitting quietly for five minutes.">
				<TileRow>
					<Figure control={control} name="systolic" label="Top number" />
					<Figure control={control} name="diastolic" label="Bottom number" />
				</TileRow>
			</Section>
			{isVeryHigh(pressure) && possiblePressure.safeParse(pressure).success && (
				<HighPressureAdvice title="This reading is very high" />
			)}
			<Section title="Weight" hint="Optional. Doctors often ask at a review. Evenkeel sets no targets.">
				<Segments
					label="Unit"
					options={optionsOf(WEIGHT_UNITS)}
					value={unit.value}
					onChange={unit.onChange}
				/>
				<TileRow>
					<Figure
						control={control}
						name="amount"
						inputMode="decimal"
						label={`Weight in ${WEIGHT_UNITS[unit.value].toLowerCase()}`}
					/>
					{unit.value === 'st' && (
						<Figure control={control} name="pounds" inputMode="decimal" label="And pounds" />
					)}
				</TileRow>
			</Section>
			<DateField label="Measured on" value={date.value} onChange={date.onChange} />
		</FormSheet>
	);
}

export default function MeasurementSheet() {
	const earlier = useMeasurements(ENOUGH_TO_FIND_HER_UNIT);
	if (earlier) return <MeasurementForm earlier={earlier} />;
	return (
		<Sheet title={TITLE}>
			<Skeleton cards={2} />
		</Sheet>
	);
}
