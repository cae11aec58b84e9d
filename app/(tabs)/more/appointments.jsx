import { Stack } from 'expo-router';
import AppointmentsScreen from '@/components/appointments/AppointmentsScreen';

export default function AppointmentsRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Appointments' }} />
			<AppointmentsScreen />
		</>
	);
}
