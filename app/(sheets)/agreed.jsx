import { useLocalSearchParams } from 'expo-router';
import AgreedSheet from '@/components/appointments/AgreedSheet';
import { WithRecord } from '@/components/ui/with-record';

export default function AgreedRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithRecord key={id} entity="appointments" noun="appointment" id={id}>
			{(appointment) => <AgreedSheet appointment={appointment} />}
		</WithRecord>
	);
}
