import { useLocalSearchParams } from 'expo-router';
import ChangeSheet from '@/components/treatments/ChangeSheet';
import WithTreatment from '@/components/treatments/WithTreatment';

export default function TreatmentChangeRoute() {
	const { id, type, reason } = useLocalSearchParams();
	return (
		<WithTreatment key={id} id={id}>
			{(treatment) => <ChangeSheet treatment={treatment} type={type} reason={reason} />}
		</WithTreatment>
	);
}
