import QuickLog from '@/components/moment/QuickLog';
import CheckInPrompt from '@/components/today/CheckInPrompt';
import Greeting from '@/components/today/Greeting';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/useClock';

export default function TodayScreen() {
	const today = useToday();
	return (
		<Screen glow edges={['top']}>
			<Greeting today={today} />
			<CheckInPrompt today={today} />
			<QuickLog today={today} />
		</Screen>
	);
}
