import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';

const MESSAGES = {
	change: 'Your treatment is changing. Answers now give you something to compare with.',
	settled: 'It is about a month since your treatment changed.',
	monthly: 'Once a month, a few questions about sleep, work and life.',
};

export default function CheckUpOffer({ value: { reason, dismiss } }) {
	return (
		<PromptCard
			icon="heart"
			tone="mood"
			title="A two-minute check-up"
			message={MESSAGES[reason]}
			onDismiss={dismiss}
			dismissLabel="Put away the check-up"
		>
			<Button variant="secondary" size="small" onPress={() => router.navigate('/check-up')}>
				Do a check-up
			</Button>
		</PromptCard>
	);
}
