import GuideButton from '@/components/guides/GuideButton';
import HaloIcon from '@/components/guides/HaloIcon';
import Stage from '@/components/guides/Stage';
import VoiceChoice from '@/components/guides/VoiceChoice';
import { Text } from '@/components/ui/text';

export default function IntroStage({ guide, state, voice, begin, occasion, waysToStart }) {
	const { title, lead, note } = state.script.intro;
	return (
		<Stage
			picture={<HaloIcon name={guide.icon} />}
			title={title}
			lead={lead}
			actions={waysToStart ?? <GuideButton onPress={begin}>Start, {guide.minutes} minutes</GuideButton>}
		>
			<Text variant="muted" className="text-center">
				{occasion ? `${occasion}\n${note}` : note}
			</Text>
			<VoiceChoice voice={voice} />
		</Stage>
	);
}
