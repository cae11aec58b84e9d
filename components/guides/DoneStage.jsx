import { guideWithId } from '@evenkeel/core/guides/catalogue';
import { NO_BETTER } from '@evenkeel/core/guides/ratings';
import { router } from 'expo-router';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import GuideButton from '@/components/guides/GuideButton';
import GuideRow from '@/components/guides/GuideRow';
import HaloIcon from '@/components/guides/HaloIcon';
import Stage from '@/components/guides/Stage';
import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useBestRatedGuides } from '@/hooks/guides/useBestRatedGuides';
import { goBack } from '@/lib/goBack';

function SomethingElse({ guideId, advice }) {
	return (
		<>
			<Text variant="muted" className="text-center">
				{advice}
			</Text>
			<Field label="Something else to try">
				<List>
					<GuideRow guide={guideWithId(guideId)} open={router.replace} />
				</List>
			</Field>
			<UrgentHelpButton />
		</>
	);
}

function BestRated() {
	const [best] = useBestRatedGuides() ?? [];
	if (!best) return null;
	return (
		<Text variant="muted" className="text-center">
			So far you have rated “{best.guide.title}” best. {best.sentence}.
		</Text>
	);
}

export default function DoneStage({ state, outcome, aside }) {
	const isNoBetter = state.rating === NO_BETTER;
	return (
		<Stage
			picture={!isNoBetter && <HaloIcon name="check" />}
			title="Take your time"
			lead={outcome ?? (!isNoBetter && 'This guide is here whenever you want it.')}
			actions={<GuideButton onPress={() => goBack()}>Done</GuideButton>}
		>
			{isNoBetter ? <SomethingElse {...state.script.ifNoBetter} /> : <BestRated />}
			{aside}
		</Stage>
	);
}
