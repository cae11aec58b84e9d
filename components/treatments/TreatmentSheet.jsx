import TreatmentForm from '@/components/treatments/TreatmentForm';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useTreatments } from '@/hooks/treatments/useTreatments';

/** Edits the treatment with this `id`, or adds one. */
export default function TreatmentSheet({ id }) {
	const treatments = useTreatments();
	if (treatments)
		return <TreatmentForm key={id} treatment={treatments.find((treatment) => treatment.id === id)} />;
	return (
		<Sheet title="Treatment">
			<Skeleton />
		</Sheet>
	);
}
