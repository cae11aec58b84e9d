import { asTyped } from '@evenkeel/core/english';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { openQuestion } from '@/lib/appointmentRoutes';

export default function Questions() {
	const questions = useOpenQuestions() ?? [];
	return (
		<Section
			title="Your questions"
			hint={questions.length === 0 && 'You can also keep one from a pattern or an answer.'}
		>
			<List>
				{questions.map(({ id, text }) => (
					<ActionRow key={id} title={asTyped(text)} endIcon="edit-3" onPress={() => openQuestion({ id })} />
				))}
				<ActionRow icon="plus" title="Add a question" endIcon={null} onPress={() => openQuestion({})} />
			</List>
		</Section>
	);
}
