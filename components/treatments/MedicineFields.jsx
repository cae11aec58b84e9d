import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
import { FORMS, MEDICINE_CLASSES } from '@evenkeel/core/treatments/vocabulary';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { doseIcon } from '@/components/doses/doseIcon';
import { ChipChoice } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { optionsOf } from '@/lib/options';

const FORM_OPTIONS = Object.entries(FORMS).map(([value, { label }]) => ({ value, label }));
const CLASS_OPTIONS = optionsOf(MEDICINE_CLASSES);

function Choice({ control, name, label, ...props }) {
	const { field } = useController({ control, name });
	return (
		<Field label={label}>
			<ChipChoice label={label} onChange={field.onChange} {...props} />
		</Field>
	);
}

/** A medicine's form and class, as its name gives them. It unfolds for her to say otherwise. */
export default function MedicineFields({ control }) {
	const answers = useWatch({ control });
	const [isOpen, setIsOpen] = useState(false);
	const { medicineClass, form } = medicineOf(answers);
	const known = [MEDICINE_CLASSES[medicineClass], FORMS[form]?.label].filter(Boolean).join(' · ');
	return (
		<List>
			<ActionRow
				icon={doseIcon({ treatment: answers })}
				tone="treatment"
				title={known || 'Form and type'}
				detail={known ? 'Tap if this is not right' : 'Optional'}
				endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
				onPress={() => setIsOpen(!isOpen)}
			/>
			{isOpen && (
				<View className="gap-4 p-4">
					<Choice control={control} name="form" label="Form" options={FORM_OPTIONS} value={form} />
					<Choice
						control={control}
						name="medicineClass"
						label="Type"
						options={CLASS_OPTIONS}
						value={medicineClass}
					/>
				</View>
			)}
		</List>
	);
}
