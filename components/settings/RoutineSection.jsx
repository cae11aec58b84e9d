import HealthLinkFields from '@/components/moment/HealthLinkFields';
import ReminderFields from '@/components/moment/ReminderFields';
import WidgetHelp from '@/components/moment/WidgetHelp';

export default function RoutineSection() {
	return (
		<>
			<ReminderFields />
			<HealthLinkFields />
			<WidgetHelp />
		</>
	);
}
