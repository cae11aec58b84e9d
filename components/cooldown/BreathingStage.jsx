import { CYCLE_COUNT } from '@evenkeel/core/cooldown/cooldown';
import Feather from '@expo/vector-icons/Feather';
import BreathingCircle from '@/components/cooldown/BreathingCircle';
import NightButton from '@/components/cooldown/NightButton';
import Stage from '@/components/cooldown/Stage';
import { Text } from '@/components/ui/text';
import { NIGHT } from '@/lib/palette';

const WORDS = { in: 'Breathe in', out: 'Breathe out' };

export default function BreathingStage({ stage, breath, pause, resume }) {
	const isPaused = stage === 'paused';
	const direction = isPaused ? null : breath.direction;
	const circle = (
		<BreathingCircle direction={direction}>
			{isPaused ? (
				<Feather name="pause" size={40} color={NIGHT.foreground} />
			) : (
				<Text variant="strong" maxFontSizeMultiplier={1.2} className="text-[44px] leading-[56px]">
					{breath.secondsLeft}
				</Text>
			)}
		</BreathingCircle>
	);

	return (
		<Stage
			picture={circle}
			title={WORDS[direction] ?? 'Paused'}
			lead={`Breath ${breath.cycle + 1} of ${CYCLE_COUNT}`}
			touch={direction}
			actions={<NightButton onPress={isPaused ? resume : pause}>{isPaused ? 'Resume' : 'Pause'}</NightButton>}
		/>
	);
}
