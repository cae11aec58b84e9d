import { useLocalSearchParams } from 'expo-router';
import AppointmentSheet from '@/components/appointments/AppointmentSheet';
import { WithRecord } from '@/components/ui/with-record';

export default function AppointmentRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithRecord key={id} entity="appointments" noun="appointment" id={id} isOptional>
			{(appointment) => <AppointmentSheet appointment={appointment} />}
		</WithRecord>
	);
}
