import RecentConcerns from '@/components/bleeding/RecentConcerns';
import QuickLog from '@/components/moment/QuickLog';
import CheckInPrompt from '@/components/today/CheckInPrompt';
import Greeting from '@/components/today/Greeting';
import HeadsUp from '@/components/today/HeadsUp';
import Summary from '@/components/today/Summary';
import TopPattern from '@/components/today/TopPattern';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/useClock';

export default function TodayScreen() {
	const today = useToday();
	return (
		<Screen glow edges={['top']}>
			<Greeting today={today} />
			<Summary />
			<CheckInPrompt today={today} />
			<RecentConcerns />
			<QuickLog today={today} />
			<HeadsUp />
			<TopPattern />
		</Screen>
	);
}
