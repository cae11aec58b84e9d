import { USUAL_SLEEPING_HOURS } from '@evenkeel/core/night/sleepingHours';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useProfileChange } from '@/hooks/diary/useUser';
import { clockTime } from '@/lib/format';

export default function NightOffer() {
	const changeProfile = useProfileChange();
	const { from, until } = USUAL_SLEEPING_HOURS;
	return (
		<PromptCard
			icon="moon"
			tone="sleep"
			title="Too bright at this hour?"
			message={`Evenkeel can be dim and warm from ${clockTime(from)} to ${clockTime(until)}, with three large buttons. You can change the hours later.`}
			dismissLabel="No night screen, thanks"
			onDismiss={() => changeProfile({ nightScreen: false })}
		>
			<Button variant="secondary" size="small" onPress={() => changeProfile({ nightScreen: true })}>
				Use the night screen
			</Button>
		</PromptCard>
	);
}
