import WrongClockNotice from '@/components/sync/WrongClockNotice';
import Greeting from '@/components/today/Greeting';
import TodayCards from '@/components/today/TodayCards';
import { Screen } from '@/components/ui/screen';
import { useToday } from '@/hooks/useClock';

export default function TodayScreen() {
	const today = useToday();
	return (
		<Screen sky>
			<Greeting today={today} />
			<WrongClockNotice />
			<TodayCards today={today} />
		</Screen>
	);
}
