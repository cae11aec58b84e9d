import { titleOf } from '@evenkeel/core/appointments/appointments';
import { router } from 'expo-router';
import { dayAndTime } from '@/components/appointments/appointmentWords';
import NextAppointment from '@/components/appointments/NextAppointment';
import PastAppointment from '@/components/appointments/PastAppointment';
import Questions from '@/components/appointments/Questions';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { PagedSection, Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Banner } from '@/components/ui/tile';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { openAppointment } from '@/lib/appointmentRoutes';
import { dayWithYear } from '@/lib/format';

const add = () => openAppointment({});

export default function AppointmentListScreen() {
	const appointments = useAppointments();
	const hasWholeDiary = useHasWholeDiary();
	if (!appointments)
		return (
			<Screen>
				<Skeleton />
			</Screen>
		);

	const [next, ...later] = appointments.upcoming;
	return (
		<Screen className="gap-5 pt-1">
			{!hasWholeDiary && <DiaryOnItsWay />}
			{next ? (
				<NextAppointment appointment={next} />
			) : (
				<View className="gap-2">
					<Banner
						art="calendar"
						title="Make ten minutes count"
						detail="Add your next appointment, and Evenkeel helps you get ready."
					/>
					<Button icon="plus" onPress={add}>
						Add an appointment
					</Button>
				</View>
			)}
			<Questions />
			<Section title="What a doctor may ask">
				<List>
					<ActionRow
						icon="heart"
						tone="mood"
						title="Check-ups"
						detail="How life has been affected"
						onPress={() => router.navigate('/more/check-ups')}
					/>
					<ActionRow
						icon="activity"
						tone="period"
						title="Measurements"
						detail="Blood pressure and weight"
						onPress={() => router.navigate('/more/measurements')}
					/>
				</List>
			</Section>
			{next && (
				<Section title="Later">
					<List>
						{later.map((each) => (
							<ActionRow
								key={each.id}
								icon="calendar"
								title={titleOf(each)}
								detail={dayAndTime(each, dayWithYear)}
								onPress={() => openAppointment(each)}
							/>
						))}
						<ActionRow icon="plus" title="Add an appointment" endIcon={null} onPress={add} />
					</List>
				</Section>
			)}
			<PagedSection title="Earlier">
				{appointments.past.map((each) => (
					<PastAppointment key={each.id} appointment={each} />
				))}
			</PagedSection>
		</Screen>
	);
}
