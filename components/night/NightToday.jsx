import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import NightButton from '@/components/night/NightButton';
import NightDoses from '@/components/night/NightDoses';
import NightSky from '@/components/night/NightSky';
import { CARDS } from '@/components/today/cards';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { KeepClear } from '@/components/ui/keep-clear';
import { Screen } from '@/components/ui/screen';
import { useNightHelp } from '@/hooks/night/useNightHelp';
import { useHasLargeText } from '@/lib/theme';

const SAFETY_CARDS = CARDS.filter(({ kind }) => kind === 'safety');

const ignore = () => {};

export default function NightToday({ night, today, onShowDay }) {
	const help = useNightHelp();
	// They stay in view, unless her text is so large that they would cover the buttons.
	const hasLargeText = useHasLargeText();
	const waysOut = (
		<View className="-my-2 flex-row flex-wrap justify-center">
			<Button variant="ghost" size="small" onPress={onShowDay}>
				Show the day screen
			</Button>
			<UrgentHelpButton size="small" />
		</View>
	);
	return (
		<Screen sky className="gap-3" footer={!hasLargeText && waysOut}>
			<NightSky night={night} />
			{SAFETY_CARDS.map(({ id, Slot }) => (
				<Slot key={id} today={today} isShown onPresence={ignore} />
			))}
			<NightDoses today={today} />
			<KeepClear className="max-h-[520px] grow gap-2">
				<NightButton
					icon="thermometer"
					title="Hot flash"
					detail="Log it and cool down"
					onPress={help.hotFlash}
				/>
				<NightButton icon="moon" title="Can't sleep" detail="Drift back gently" onPress={help.sleepless} />
				<NightButton
					icon="activity"
					title="Anxious"
					detail="Log it and breathe slowly"
					onPress={help.anxious}
				/>
			</KeepClear>
			{hasLargeText && waysOut}
		</Screen>
	);
}
