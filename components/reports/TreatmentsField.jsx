import { Field } from '@/components/ui/field';
import { ActionRow, List, Row } from '@/components/ui/list';
import { addWhatSheTakes } from '@/lib/treatmentRoutes';

/** A report cannot be changed once it is made, so she sees here which treatments it will list. */
export default function TreatmentsField({ treatments }) {
	return (
		<Field
			label="Treatments"
			hint={treatments.length === 0 && 'If you take anything, your doctor will want to know.'}
		>
			<List>
				{treatments.map(({ name, dose, stopDate }, index) => (
					<Row key={index} icon="clipboard" title={name} detail={stopDate ? 'Stopped' : dose} />
				))}
				<ActionRow icon="plus" title="Add a treatment" onPress={addWhatSheTakes} />
			</List>
		</Field>
	);
}
