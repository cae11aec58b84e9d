import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';

export default function QuestionsOffer({ value: { dismiss } }) {
	return (
		<PromptCard
			icon="compass"
			title="Make Evenkeel yours"
			message="Say what you want help with and what you take, or bring a diary from another app."
			dismissLabel="Skip these questions"
			onDismiss={dismiss}
		>
			<Button variant="secondary" size="small" onPress={() => router.navigate('/make-it-yours')}>
				Answer a few questions
			</Button>
		</PromptCard>
	);
}
