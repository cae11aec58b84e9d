import { DISCLAIMER } from '@evenkeel/core/diary/vocabulary';
import ReminderFields from '@/components/reminders/ReminderFields';
import HealthLinkFields from '@/components/sleep/HealthLinkFields';
import { Notice } from '@/components/ui/notice';

export default function RoutineStep() {
	return (
		<>
			<ReminderFields />
			<HealthLinkFields />
			<Notice icon="heart" title="A diary, not a doctor" message={DISCLAIMER} />
		</>
	);
}
