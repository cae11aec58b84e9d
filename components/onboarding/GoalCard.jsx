import { GOAL_STARTS } from '@evenkeel/core/diary/goals';
import { GOALS } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { subjectOf } from '@/lib/subjects';

const TREND = { action: 'See your trend', route: '/trends' };

const STEPS = {
	hotFlashes: {
		...subjectOf('hot-flashes'),
		...TREND,
		message: 'Log each one as it comes, to see what goes with them.',
	},
	sleep: {
		...subjectOf('sleep'),
		...TREND,
		message: 'Add your hours and times woken, to see what goes with better nights.',
	},
	mood: { ...subjectOf('mood'), ...TREND, message: 'Check in on good days too, to see what goes with them.' },
	periods: {
		...subjectOf('period'),
		action: 'See your cycles',
		route: '/periods',
		message: 'See how they are changing. Earlier ones that you remember count too.',
	},
	treatment: {
		...subjectOf('treatment'),
		action: 'See your treatments',
		route: '/more/treatments',
		message: 'For anything that you take, compare the weeks before and since you began.',
	},
	doctor: {
		icon: 'calendar',
		action: 'Plan your visit',
		route: '/more/appointments',
		message: 'Add your appointment and your questions. A week of check-ins is enough for a page to take.',
	},
};

/** A first step towards what she most wants help with. */
export default function GoalCard({ value: { goal, dismiss } }) {
	const { action, route, ...card } = STEPS[goal];
	return (
		<PromptCard {...card} title={GOALS[goal]} dismissLabel="Put this suggestion away" onDismiss={dismiss}>
			<Button variant="secondary" size="small" onPress={() => router.navigate(route)}>
				{action}
			</Button>
			<Button
				variant="ghost"
				size="small"
				onPress={() => router.navigate(`/answer/${GOAL_STARTS[goal].answer}`)}
			>
				Read about it
			</Button>
		</PromptCard>
	);
}
