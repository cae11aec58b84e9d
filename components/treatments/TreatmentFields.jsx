import { TREATMENT_KINDS } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { useController, useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { FormInput } from '@/components/ui/input';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/useClock';
import { optionsOf } from '@/lib/options';

const KIND_OPTIONS = optionsOf(TREATMENT_KINDS);

// Correcting one date can settle the error beside another.
const LINKED_DATES = { deps: ['stopDate', 'doseChanges'] };

function TreatmentDate({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name, rules: LINKED_DATES });
	return (
		<DateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...props} />
	);
}

function DoseChanges({ control }) {
	const today = useToday();
	const { fields, append, remove } = useFieldArray({ control, name: 'doseChanges' });
	return (
		<>
			{fields.map(({ id }, index) => (
				<View key={id} className="gap-3 rounded-xl border border-border p-3 pt-1">
					<View className="-mb-2 -mr-2 flex-row items-center justify-between">
						<Text variant="strong" className="shrink">
							Dose change {index + 1}
						</Text>
						<IconButton
							icon="trash-2"
							size={20}
							color="destructive"
							label={`Remove dose change ${index + 1}`}
							onPress={() => remove(index)}
						/>
					</View>
					<FormInput control={control} name={`doseChanges.${index}.dose`} label="New dose" />
					<TreatmentDate control={control} name={`doseChanges.${index}.date`} label="Changed on" />
				</View>
			))}
			{fields.length < LIMITS.doseChanges && (
				<Button
					variant="secondary"
					icon="plus"
					onPress={() => append({ date: today, dose: '' }, { shouldFocus: false })}
				>
					Add a dose change
				</Button>
			)}
		</>
	);
}

export default function TreatmentFields({ control }) {
	const { field: kind, fieldState } = useController({ control, name: 'kind' });
	return (
		<>
			<FormInput control={control} name="name" label="Name" placeholder="A patch, magnesium, less coffee" />
			<Field label="Kind" error={fieldState.error && 'Choose whichever is closest.'}>
				<ChipChoice label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
			</Field>
			<FormInput control={control} name="dose" label="Starting dose" hint="Optional, in your own words." />
			<TreatmentDate control={control} name="startDate" label="Started on" />
			<DoseChanges control={control} />
			<TreatmentDate
				control={control}
				name="stopDate"
				label="Stopped on"
				placeholder="Not stopped"
				clearLabel="Clear the stop date"
			/>
		</>
	);
}
