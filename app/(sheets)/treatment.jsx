import { useLocalSearchParams } from 'expo-router';
import TreatmentForm from '@/components/treatments/TreatmentForm';
import WithTreatment from '@/components/treatments/WithTreatment';

export default function TreatmentRoute() {
	const { id, asksStart } = useLocalSearchParams();
	return (
		<WithTreatment key={id} id={id} isOptional>
			{(treatment) => <TreatmentForm treatment={treatment} asksStart={Boolean(asksStart)} />}
		</WithTreatment>
	);
}
