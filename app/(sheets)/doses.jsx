import { useLocalSearchParams } from 'expo-router';
import DosesSheet from '@/components/doses/DosesSheet';
import WithTreatment from '@/components/treatments/WithTreatment';

export default function DosesRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithTreatment key={id} id={id}>
			{(treatment) => <DosesSheet treatment={treatment} />}
		</WithTreatment>
	);
}
