import { isPrepared, titleOf } from '@evenkeel/core/appointments/appointments';
import { asTyped } from '@evenkeel/core/english';
import { dayAndTime, timeUntil } from '@/components/appointments/appointmentWords';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Banner } from '@/components/ui/tile';
import { useMadeReport } from '@/hooks/appointments/useAppointments';
import { useToday } from '@/hooks/useClock';
import { openAgreed, openAppointment, openPage, openPreparation } from '@/lib/appointmentRoutes';
import { longDay, monthAndDay } from '@/lib/format';

export default function NextAppointment({ appointment }) {
	const today = useToday();
	const report = useMadeReport(appointment);
	const preparation = isPrepared(appointment)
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
					title={report ? 'Open your page' : 'Make your page'}
					detail={report ? `Made on ${monthAndDay(report.rangeEnd)}` : 'One report for the doctor'}
					onPress={() => openPage(report)}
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
