import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import BreathingStage from '@/components/cooldown/BreathingStage';
import CoolingStage from '@/components/cooldown/CoolingStage';
import DoneStage from '@/components/cooldown/DoneStage';
import IntroStage from '@/components/cooldown/IntroStage';
import NightFrame from '@/components/cooldown/NightFrame';
import RatingStage from '@/components/cooldown/RatingStage';
import { useCooldown } from '@/hooks/cooldown/useCooldown';

const STAGES = {
	intro: IntroStage,
	breathing: BreathingStage,
	paused: BreathingStage,
	cooling: CoolingStage,
	rating: RatingStage,
	done: DoneStage,
};

export default function CooldownScreen() {
	const cooldown = useCooldown();
	const CurrentStage = STAGES[cooldown.stage];

	// The toast for the hot flash that she just logged would glare on the dim page.
	useEffect(() => {
		Toast.hide();
	}, []);

	return (
		<NightFrame>
			<CurrentStage {...cooldown} />
		</NightFrame>
	);
}
