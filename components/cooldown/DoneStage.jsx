import HaloIcon from '@/components/cooldown/HaloIcon';
import NightButton from '@/components/cooldown/NightButton';
import Stage from '@/components/cooldown/Stage';
import { Text } from '@/components/ui/text';
import { goBack } from '@/lib/goBack';

const NO_BETTER = 1;

export default function DoneStage({ rating, isPractice }) {
	return (
		<Stage
			picture={<HaloIcon name="check" />}
			title="Take your time"
			lead={isPractice ? 'That was practice, so nothing was logged.' : 'This is saved with your hot flash.'}
			actions={<NightButton onPress={() => goBack()}>Done</NightButton>}
		>
			{rating === NO_BETTER && (
				<Text variant="muted" className="text-center">
					Most hot flashes ease within a few minutes. If you have chest pain, feel faint or are short of
					breath, call your emergency number.
				</Text>
			)}
		</Stage>
	);
}
