import NightToday from '@/components/night/NightToday';
import WrongClockNotice from '@/components/sync/WrongClockNotice';
import Greeting from '@/components/today/Greeting';
import TodayCards from '@/components/today/TodayCards';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useNightScreen } from '@/hooks/night/useNightScreen';
import { useToday } from '@/hooks/useClock';

export default function TodayScreen() {
	const today = useToday();
	const { night, isShown, showDay, showNight } = useNightScreen();
	if (isShown) return <NightToday night={night} today={today} onShowDay={showDay} />;
	return (
		<Screen sky>
			<Greeting today={today} />
			<WrongClockNotice />
			{night && (
				<Button variant="secondary" size="small" icon="moon" onPress={showNight}>
					Show the night screen
				</Button>
			)}
			<TodayCards today={today} />
		</Screen>
	);
}
