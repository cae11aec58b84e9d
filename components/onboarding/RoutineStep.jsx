import { DISCLAIMER } from '@evenkeel/core/diary/vocabulary';
import ReminderFields from '@/components/reminders/ReminderFields';
import HealthLinkFields from '@/components/sleep/HealthLinkFields';
import { PromptCard } from '@/components/ui/prompt-card';

export default function RoutineStep() {
	return (
		<>
			<PromptCard icon="heart" tone="period" title="A diary, not a doctor" message={DISCLAIMER} />
			<ReminderFields />
			<HealthLinkFields />
		</>
	);
}
