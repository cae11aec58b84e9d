import { asTyped } from '@evenkeel/core/english';
import { doseOn, isOngoing } from '@evenkeel/core/treatments/events';
import { ActionRow, List } from '@/components/ui/list';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { useToday } from '@/hooks/useClock';
import { addWhatSheTakes } from '@/lib/treatmentRoutes';

/** What she takes now, and a way to add to it. */
export default function TreatmentRows({ onOpen, onAdd = addWhatSheTakes }) {
	const today = useToday();
	const ongoing = (useTreatments() ?? []).filter((treatment) => isOngoing(treatment, today));
	return (
		<List>
			{ongoing.map((treatment) => (
				<ActionRow
					key={treatment.id}
					icon="pill"
					tone="treatment"
					title={treatment.name}
					detail={asTyped(doseOn(treatment, today))}
					onPress={() => onOpen(treatment)}
				/>
			))}
			<ActionRow
				icon="plus"
				title="Add a treatment"
				detail="HRT, a medicine or a supplement"
				endIcon={null}
				onPress={onAdd}
			/>
		</List>
	);
}
