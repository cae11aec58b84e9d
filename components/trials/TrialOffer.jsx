import { progressInWords } from '@evenkeel/core/trials/trials';
import { openTrial } from '@/components/trials/openTrial';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useFlags } from '@/hooks/diary/useFlags';
import { useTrials, useTrialStart } from '@/hooks/trials/useTrials';
import { useToday } from '@/hooks/useClock';

function wordsFor(running, { flagId }) {
	if (!running)
		return {
			title: 'Would a break help?',
			detail: 'A pattern does not show why. Two weeks may tell you more.',
		};
	return running.record.flagId === flagId
		? { title: progressInWords(running), detail: 'Check in as usual. At the end you will see what changed.' }
		: { title: 'One break at a time', detail: `You can try this after your break from ${running.without}.` };
}

/** Offers two weeks without a flag that her check-in still asks about. */
export default function TrialOffer({ offer }) {
	const trials = useTrials(useToday());
	const isAsked = useFlags().some(({ id, active }) => id === offer.flagId && active);
	const start = useTrialStart();
	if (!trials || !isAsked) return null;

	const running = trials.find(({ isOver }) => !isOver);
	return (
		<View className="gap-2">
			<Banner {...wordsFor(running, offer)} />
			{running ? (
				<Button variant="secondary" onPress={() => openTrial(running)}>
					See how it is going
				</Button>
			) : (
				<Button onPress={() => start(offer)}>Try two weeks without</Button>
			)}
			{offer.flagId === 'alcohol' && (
				<Text variant="caption">If you drink heavily on most days, please ask a doctor before you stop.</Text>
			)}
		</View>
	);
}
