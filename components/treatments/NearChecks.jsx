import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { monthAndDay } from '@/lib/format';

export default function NearChecks({ value: { checks, dismiss } }) {
	return (
		<PromptCard
			icon="calendar"
			tone="treatment"
			title={checks.every(({ isHers }) => isHers) ? 'On your list' : 'Worth booking soon'}
			message={checks
				.map(({ title, date, isHers }) => `${title}, ${isHers ? 'on' : 'due around'} ${monthAndDay(date)}.`)
				.join('\n')}
			onDismiss={dismiss}
			dismissLabel="Put away the note about booking"
		>
			<Button variant="secondary" size="small" onPress={() => router.navigate('/more/treatments')}>
				See your treatments
			</Button>
		</PromptCard>
	);
}
