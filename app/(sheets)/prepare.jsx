import { useLocalSearchParams } from 'expo-router';
import PreparationSheet from '@/components/appointments/PreparationSheet';
import { WithRecord } from '@/components/ui/with-record';

export default function PreparationRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithRecord key={id} entity="appointments" noun="appointment" id={id}>
			{(appointment) => <PreparationSheet appointment={appointment} />}
		</WithRecord>
	);
}
