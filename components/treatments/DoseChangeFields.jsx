import { LIMITS } from '@evenkeel/core/limits';
import { useFieldArray } from 'react-hook-form';
import TreatmentDate from '@/components/treatments/TreatmentDate';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { FormInput } from '@/components/ui/input';
import { Text } from '@/components/ui/text';

export default function DoseChangeFields({ control, today }) {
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
