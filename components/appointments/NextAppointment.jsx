import { titleOf } from '@evenkeel/core/appointments/appointments';
import { asTyped } from '@evenkeel/core/english';
import { router } from 'expo-router';
import { View } from 'react-native';
import { dayAndTime, timeUntil } from '@/components/appointments/appointmentWords';
import { ActionRow, List } from '@/components/ui/list';
import { Banner } from '@/components/ui/tile';
import { useToday } from '@/hooks/useClock';
import { openAgreed, openAppointment, openPreparation } from '@/lib/appointmentRoutes';
import { longDay } from '@/lib/format';

export default function NextAppointment({ appointment }) {
	const today = useToday();
	const preparation = appointment.preparedOn
		? { icon: 'check', tone: 'treatment', detail: 'Done. You can still change it.' }
		: { icon: 'list', detail: 'About three minutes' };
	return (
		<View className="gap-2">
			<Banner
				art="calendar"
				icon="calendar"
				label={`${titleOf(appointment)}, ${timeUntil(appointment, today)}`}
				title={dayAndTime(appointment, longDay)}
				detail={asTyped(appointment.place)}
			/>
			<List>
				<ActionRow title="Get ready" {...preparation} onPress={() => openPreparation(appointment)} />
				<ActionRow
					icon="file-text"
					title="Make your page"
					detail="One report for the doctor"
					onPress={() => router.navigate('/new-report')}
				/>
				{appointment.day === today && (
					<ActionRow
						icon="edit-3"
						title="Note what was agreed"
						detail="Afterwards, while it is fresh"
						onPress={() => openAgreed(appointment)}
					/>
				)}
				<ActionRow icon="clock" title="Change the details" onPress={() => openAppointment(appointment)} />
			</List>
		</View>
	);
}
