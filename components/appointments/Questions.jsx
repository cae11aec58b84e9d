import { asTyped } from '@evenkeel/core/english';
import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { openQuestion } from '@/lib/appointmentRoutes';

function hintFor(count) {
	if (count === 0) return 'You can also keep one from a pattern or an answer.';
	return (
		count > REPORT_LIMITS.questions &&
		`Your page has room for the first ${REPORT_LIMITS.questions}. The rest stay here.`
	);
}

export default function Questions() {
	const questions = useOpenQuestions() ?? [];
	return (
		<Section title="Your questions" hint={hintFor(questions.length)}>
			<List>
				{questions.map(({ id, text }) => (
					<ActionRow key={id} title={asTyped(text)} endIcon="edit-3" onPress={() => openQuestion({ id })} />
				))}
				<ActionRow icon="plus" title="Add a question" endIcon={null} onPress={() => openQuestion({})} />
			</List>
		</Section>
	);
}
