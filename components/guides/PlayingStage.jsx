import { asTyped } from '@evenkeel/core/english';
import { lengthOf, momentOf } from '@evenkeel/core/guides/player';
import BreathingCircle from '@/components/guides/BreathingCircle';
import GuideButton from '@/components/guides/GuideButton';
import Stage from '@/components/guides/Stage';
import VoiceChoice from '@/components/guides/VoiceChoice';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/lib/theme';

function Progress({ share }) {
	return (
		<View aria-hidden className="mb-2 h-1 overflow-hidden rounded-full bg-card">
			<View className="h-1 bg-input" style={{ width: `${share * 100}%` }} />
		</View>
	);
}

export default function PlayingStage({ guide, state, voice, pause, resume, phrase, aside }) {
	const hasLargeText = useHasLargeText();
	const isPaused = state.stage === 'paused';
	const { say, breath, breaths, direction, secondsLeft } = momentOf(state);
	const circle = (
		<BreathingCircle direction={isPaused ? null : direction}>
			{breath && !isPaused ? (
				<Text variant="strong" maxFontSizeMultiplier={1.2} className="text-[44px] leading-[56px]">
					{secondsLeft}
				</Text>
			) : (
				<Icon name={isPaused ? 'pause' : guide.icon} size={40} color="foreground" />
			)}
		</BreathingCircle>
	);
	const actions = (
		<>
			<Progress share={state.second / lengthOf(state)} />
			<GuideButton onPress={isPaused ? resume : pause}>{isPaused ? 'Resume' : 'Pause'}</GuideButton>
		</>
	);

	return (
		<Stage
			picture={(breath || !hasLargeText) && circle}
			title={isPaused ? 'Paused' : say}
			isSentence={!breath && !isPaused}
			lead={breath ? `Breath ${breath} of ${breaths}` : isPaused && say}
			actions={actions}
		>
			{phrase ? (
				<Text variant="headline" tone="primary" className="text-center">
					{asTyped(phrase)}
				</Text>
			) : null}
			<VoiceChoice voice={voice} />
			{aside}
		</Stage>
	);
}
