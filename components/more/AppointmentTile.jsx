import { titleOf } from '@evenkeel/core/appointments/appointments';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';
import { useAppointments, useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { APPOINTMENTS } from '@/lib/appointmentRoutes';
import { shortDay } from '@/lib/format';

export default function AppointmentTile() {
	const next = useAppointments()?.upcoming[0];
	const questionCount = useOpenQuestions()?.length;
	const words = next
		? {
				title: 'Next appointment',
				status: shortDay(next.day),
				detail: next.purpose !== 'other' && titleOf(next),
			}
		: {
				title: 'Appointments',
				status: questionCount > 0 && counted(questionCount, 'question'),
				detail: 'Get ready for one',
			};
	return <HubTile {...words} art="calendar" onPress={() => router.navigate(APPOINTMENTS)} />;
}
