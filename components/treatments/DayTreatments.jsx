import { eventInWords } from '@/components/treatments/treatmentWords';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useTreatmentEvents } from '@/hooks/treatments/useTreatments';
import { openTreatment } from '@/lib/treatmentRoutes';

export default function DayTreatments({ date }) {
	const events = useTreatmentEvents({ from: date, to: date });
	if (!events?.length) return null;
	return (
		<Section title="Treatments">
			<List>
				{events.map(({ type, dose, treatment }, index) => (
					<ActionRow
						key={index}
						icon="flag"
						tone="treatment"
						title={treatment.name}
						detail={eventInWords({ type, dose })}
						onPress={() => openTreatment(treatment)}
					/>
				))}
			</List>
		</Section>
	);
}
