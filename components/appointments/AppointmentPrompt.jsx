import { titleOf } from '@evenkeel/core/appointments/appointments';
import { router } from 'expo-router';
import { timeUntil } from '@/components/appointments/appointmentWords';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { APPOINTMENTS, openAgreed, openPreparation } from '@/lib/appointmentRoutes';

const PREPARE = ['Get ready', openPreparation];
const MAKE_PAGE = ['Make your page', () => router.navigate('/new-report')];
const SEE_QUESTIONS = ['Your questions', () => router.navigate(APPOINTMENTS)];
const NOTE = ['Note what was agreed', openAgreed];

const STEPS = {
	prepare: { message: 'Three minutes now helps you get the most from it.', actions: [PREPARE] },
	prepared: {
		message: 'You are ready. A one-page report can go with you.',
		actions: [MAKE_PAGE, SEE_QUESTIONS],
	},
	today: { message: 'Start with what matters most to you.', actions: [SEE_QUESTIONS, NOTE] },
	note: {
		title: 'How did your appointment go?',
		message: 'A short note keeps your treatments up to date.',
		actions: [NOTE],
	},
};

export default function AppointmentPrompt({ value: { step, appointment, dismiss }, today }) {
	const { title, message, actions } = STEPS[step];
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
