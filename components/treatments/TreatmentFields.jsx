import { TREATMENT_KINDS } from '@evenkeel/core/diary/vocabulary';
import { isCoil } from '@evenkeel/core/treatments/hormones';
import { useController, useWatch } from 'react-hook-form';
import DoseChangeFields from '@/components/treatments/DoseChangeFields';
import MedicineFields from '@/components/treatments/MedicineFields';
import NameField from '@/components/treatments/NameField';
import ScheduleFields from '@/components/treatments/ScheduleFields';
import TreatmentDate from '@/components/treatments/TreatmentDate';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/input';
import { Section } from '@/components/ui/section';
import { optionsOf } from '@/lib/options';

const KIND_OPTIONS = optionsOf(TREATMENT_KINDS);

export default function TreatmentFields({ control, saved, today, onFillIn, canStop }) {
	const { field: kind, fieldState } = useController({ control, name: 'kind' });
	const [name, form, lacksStart] = useWatch({ control, name: ['name', 'form', 'lacksStart'] });
	return (
		<>
			<NameField control={control} onBeforeChange={onFillIn} />
			<Field label="Kind" error={fieldState.error && 'Choose whichever is closest.'}>
				<ChipChoice label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
			</Field>
			{['hormone', 'medicine'].includes(kind.value) && <MedicineFields control={control} />}
			<FormInput control={control} name="dose" label="Starting dose" hint="Optional, in your own words." />
			<TreatmentDate
				control={control}
				name="startDate"
				label="Started on"
				hint={isCoil({ name, form }) && 'The day it was fitted, even if that was years ago.'}
				onBeforeChange={onFillIn}
				{...(lacksStart && { value: null })}
			/>
			<ScheduleFields control={control} saved={saved} today={today} />
			{canStop && (
				<Section title="Since it started" className="gap-4">
					<DoseChangeFields control={control} today={today} />
					<TreatmentDate
						control={control}
						name="stopDate"
						label="Stopped on"
						placeholder="Not stopped"
						clearLabel="Clear the stop date"
					/>
				</Section>
			)}
		</>
	);
}
