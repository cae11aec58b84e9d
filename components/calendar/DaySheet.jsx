import DayCheckIn from '@/components/calendar/DayCheckIn';
import DayDoses from '@/components/doses/DayDoses';
import DayEpisodes from '@/components/episodes/DayEpisodes';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import SavedNotes from '@/components/sync/SavedNotes';
import DayTreatments from '@/components/treatments/DayTreatments';
import { Sheet } from '@/components/ui/sheet';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

export default function DaySheet({ date }) {
	const today = useToday();
	const hasWholeDiary = useHasWholeDiary();
	return (
		<Sheet title={longDay(date)} subtitle={date === today ? 'Today' : date.slice(0, 4)}>
			{!hasWholeDiary && <DiaryOnItsWay />}
			<DayCheckIn date={date} today={today} />
			<SavedNotes date={date} />
			<DayDoses date={date} today={today} />
			<DayTreatments date={date} />
			<DayEpisodes date={date} />
		</Sheet>
	);
}
