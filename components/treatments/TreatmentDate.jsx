import { useController } from 'react-hook-form';
import { DateField } from '@/components/ui/date-field';

// Correcting one date can settle the error beside another.
const LINKED_DATES = { deps: ['stopDate', 'doseChanges', 'routine'] };

/** A date in one of a treatment's forms, which may be still to come. */
export default function TreatmentDate({ control, name, onBeforeChange, error, ...props }) {
	const { field, fieldState } = useController({ control, name, rules: LINKED_DATES });

	function change(date) {
		onBeforeChange?.(name, date);
		field.onChange(date);
	}

	return (
		<DateField
			allowsFuture
			value={field.value}
			onChange={change}
			error={error ?? fieldState.error?.message}
			{...props}
		/>
	);
}
