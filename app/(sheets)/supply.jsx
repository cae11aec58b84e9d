import { useLocalSearchParams } from 'expo-router';
import SupplySheet from '@/components/doses/SupplySheet';
import WithTreatment from '@/components/treatments/WithTreatment';

export default function SupplyRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithTreatment key={id} id={id}>
			{(treatment) => <SupplySheet treatment={treatment} />}
		</WithTreatment>
	);
}
