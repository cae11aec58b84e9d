import HaloIcon from '@/components/cooldown/HaloIcon';
import NightButton from '@/components/cooldown/NightButton';
import Stage from '@/components/cooldown/Stage';
import { Text } from '@/components/ui/text';
import { useRecentHotFlash } from '@/hooks/cooldown/useRecentHotFlash';
import { useTimeZone } from '@/hooks/useClock';
import { timeOfDay } from '@/lib/format';

export default function IntroStage({ begin, logAndBegin }) {
	const hotFlash = useRecentHotFlash();
	const timeZone = useTimeZone();
	if (hotFlash === undefined) return null;

	const actions = hotFlash ? (
		<NightButton onPress={() => begin(hotFlash)}>Start breathing</NightButton>
	) : (
		<>
			<NightButton onPress={logAndBegin}>Log a hot flash and start</NightButton>
			<NightButton isQuiet onPress={() => begin(null)}>
				Just practise
			</NightButton>
		</>
	);

	return (
		<Stage
			picture={<HaloIcon name="wind" />}
			title="This will pass"
			lead="We will take six slow breaths, then try three small things to cool you."
			actions={actions}
		>
			<Text variant="muted" className="text-center">
				{hotFlash && `For your hot flash at ${timeOfDay(hotFlash.at, timeZone)}.\n`}
				It is a comfort, not a treatment.
			</Text>
		</Stage>
	);
}
