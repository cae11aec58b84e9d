import RecentConcerns from '@/components/bleeding/RecentConcerns';
import QuickLog from '@/components/episodes/QuickLog';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import CheckInPrompt from '@/components/today/CheckInPrompt';
import Greeting from '@/components/today/Greeting';
import HeadsUp from '@/components/today/HeadsUp';
import Summary from '@/components/today/Summary';
import YourWeek from '@/components/today/YourWeek';
import { Screen } from '@/components/ui/screen';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';

export default function TodayScreen() {
	const today = useToday();
	const hasWholeDiary = useHasWholeDiary();
	return (
		<Screen glow edges={['top']}>
			<Greeting today={today} />
			<Summary />
			<CheckInPrompt today={today} />
			<RecentConcerns />
			<QuickLog today={today} />
			<HeadsUp />
			{hasWholeDiary ? <YourWeek today={today} /> : <DiaryOnItsWay />}
		</Screen>
	);
}
