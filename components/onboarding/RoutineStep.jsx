import { DISCLAIMER } from '@evenkeel/core/diary/vocabulary';
import HealthLinkFields from '@/components/moment/HealthLinkFields';
import ReminderFields from '@/components/moment/ReminderFields';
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
