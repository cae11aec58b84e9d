import { titleOf } from '@evenkeel/core/appointments/appointments';
import { asTyped } from '@evenkeel/core/english';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { openAgreed, openAppointment } from '@/lib/appointmentRoutes';
import { dayWithYear } from '@/lib/format';

export default function PastAppointment({ appointment }) {
	const { id, day, place, agreed, nextReviewOn, notedOn } = appointment;
	const asked = useRecords('savedQuestions')?.filter(({ appointmentId }) => appointmentId === id);
	return (
		<List>
			<ActionRow
				icon="calendar"
				title={titleOf(appointment)}
				detail={[dayWithYear(day), asTyped(place)].filter(Boolean).join(' · ')}
				onPress={() => openAppointment(appointment)}
			/>
			<View className="items-start gap-2 p-4">
				{agreed ? (
					<Text selectable className="max-w-full">
						{asTyped(agreed)}
					</Text>
				) : null}
				{asked?.map((question) => (
					<Text key={question.id} variant="muted" className="max-w-full">
						You asked: {asTyped(question.text)}
					</Text>
				))}
				{nextReviewOn ? <Text variant="muted">Next review: {dayWithYear(nextReviewOn)}</Text> : null}
				<Button variant="secondary" size="small" icon="edit-3" onPress={() => openAgreed(appointment)}>
					{notedOn ? 'Edit your note' : 'Note what was agreed'}
				</Button>
			</View>
		</List>
	);
}
