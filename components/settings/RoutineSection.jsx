import ReminderFields from '@/components/moment/ReminderFields';
import { Field } from '@/components/ui/field';

export default function RoutineSection() {
	return (
		<Field label="Reminder">
			<ReminderFields />
		</Field>
	);
}
