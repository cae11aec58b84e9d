import { eventInWords } from '@/components/treatments/treatmentWords';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { useTreatmentEvents } from '@/hooks/treatments/useTreatments';
import { openTreatment } from '@/lib/treatmentRoutes';

export default function DayTreatments({ date }) {
	const events = useTreatmentEvents({ from: date, to: date });
	if (!events?.length) return null;
	return (
		<Field label="Treatments">
			<List>
				{events.map(({ type, dose, treatment }, index) => (
					<ActionRow
						key={index}
						icon="flag"
						title={treatment.name}
						detail={eventInWords({ type, dose })}
						onPress={() => openTreatment(treatment)}
					/>
				))}
			</List>
		</Field>
	);
}
