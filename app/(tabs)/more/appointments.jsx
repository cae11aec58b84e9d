import { Stack } from 'expo-router';
import AppointmentListScreen from '@/components/appointments/AppointmentListScreen';

export default function AppointmentsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Appointments' }} />
			<AppointmentListScreen />
		</>
	);
}
