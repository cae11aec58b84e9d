import { titleOf } from '@evenkeel/core/appointments/appointments';
import { router } from 'expo-router';
import { timeUntil } from '@/components/appointments/appointmentWords';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useMadeReport } from '@/hooks/appointments/useAppointments';
import { APPOINTMENTS, openAgreed, openPage, openPreparation } from '@/lib/appointmentRoutes';

const PREPARE = ['Get ready', openPreparation];
const SEE_QUESTIONS = ['Your questions', () => router.navigate(APPOINTMENTS)];
const NOTE = ['Note what was agreed', openAgreed];

const pageAction = (report) => [report ? 'Open your page' : 'Make your page', () => openPage(report)];

const stepsWith = (report) => ({
	prepare: { message: 'Three minutes now helps you get the most from it.', actions: [PREPARE] },
	prepared: {
		message: report
			? 'You are ready, and so is your page.'
			: 'You are ready. A one-page report can go with you.',
		actions: [pageAction(report), SEE_QUESTIONS],
	},
	today: {
		message: 'Start with what matters most to you.',
		actions: [report ? pageAction(report) : SEE_QUESTIONS, NOTE],
	},
	note: {
		title: 'How did your appointment go?',
		message: 'A short note keeps your treatments up to date.',
		actions: [NOTE],
	},
});

export default function AppointmentPrompt({ value: { step, appointment, dismiss }, today }) {
	const { title, message, actions } = stepsWith(useMadeReport(appointment))[step];
	return (
		<PromptCard
			icon="calendar"
			title={title ?? `${titleOf(appointment)} ${timeUntil(appointment, today)}`}
			message={message}
			onDismiss={dismiss}
			dismissLabel="Put away the note about your appointment"
		>
			{actions.map(([label, open]) => (
				<Button key={label} variant="secondary" size="small" onPress={() => open(appointment)}>
					{label}
				</Button>
			))}
		</PromptCard>
	);
}
