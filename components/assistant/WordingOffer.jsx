import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useWordingConsent } from '@/hooks/assistant/useWordingConsent';

export default function WordingOffer() {
	const { isUndecided, decide } = useWordingConsent();
	if (!isUndecided) return null;
	return (
		<PromptCard
			icon="edit-3"
			title="Have answers reworded for you?"
			message="The people who run Evenkeel have set up an AI model that can reword answers to fit your question. It can make mistakes. Your questions would go to its server, without your email address or diary. You can change this in Settings."
		>
			<Button size="small" variant="secondary" onPress={() => decide(true)}>
				Allow
			</Button>
			<Button size="small" variant="secondary" onPress={() => decide(false)}>
				No thanks
			</Button>
		</PromptCard>
	);
}
