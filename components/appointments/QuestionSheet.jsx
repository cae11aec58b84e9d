import { titleOf } from '@evenkeel/core/appointments/appointments';
import { REPORT_LIMITS } from '@evenkeel/core/reports/rules';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { FormSheet } from '@/components/ui/form-sheet';
import { FormInput } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { useQuestionForm } from '@/hooks/appointments/useAppointmentForms';
import { useAppointments, useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { APPOINTMENTS, questionStart } from '@/lib/appointmentRoutes';
import { longDay } from '@/lib/format';

export default function QuestionSheet({ question }) {
	const sheet = useQuestionForm(question, questionStart.text, useOpenQuestions());
	const next = useAppointments()?.upcoming[0];
	const remove = useRemoval('savedQuestions', 'Question deleted');
	const [isDeleted, setIsDeleted] = useState(false);
	return (
		<FormSheet
			home={APPOINTMENTS}
			title="A question to ask"
			savedMessage="Saved for your appointment"
			sheet={sheet}
			isDone={isDeleted}
		>
			<FormInput
				control={sheet.form.control}
				name="text"
				label="What do you want to ask?"
				hint={`In your own words, up to ${REPORT_LIMITS.questionLength} characters.`}
				multiline
			/>
			<Notice
				icon="calendar"
				message={
					next
						? `It is kept for your ${titleOf(next).toLowerCase()} on ${longDay(next.day)}.`
						: 'It is kept under More, in Appointments, until you have one.'
				}
			/>
			{question && (
				<Button
					variant="danger"
					icon="trash-2"
					onPress={() => remove(question).then(() => setIsDeleted(true))}
				>
					Delete question
				</Button>
			)}
		</FormSheet>
	);
}
