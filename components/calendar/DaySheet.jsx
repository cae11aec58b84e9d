import DayCheckIn from '@/components/calendar/DayCheckIn';
import DayPastPeriod from '@/components/calendar/DayPastPeriod';
import DayDoses from '@/components/doses/DayDoses';
import DayEpisodes from '@/components/episodes/DayEpisodes';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import SavedNotes from '@/components/sync/SavedNotes';
import DayTreatments from '@/components/treatments/DayTreatments';
import { Sheet } from '@/components/ui/sheet';
import { Banner } from '@/components/ui/tile';
import { useCheckIn, useEpisodesOn } from '@/hooks/diary/useDay';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

export default function DaySheet({ date }) {
	const today = useToday();
	const hasWholeDiary = useHasWholeDiary();
	const checkIn = useCheckIn(date);
	const episodes = useEpisodesOn(date);
	const frame = { title: longDay(date), subtitle: date === today ? 'Today' : date.slice(0, 4) };

	if (date > today && !checkIn && !episodes?.length) {
		return (
			<Sheet {...frame}>
				<Banner
					tone="warm"
					art="sunrise"
					title="This day has not come yet"
					detail="You can check in when it does."
				/>
			</Sheet>
		);
	}
	return (
		<Sheet {...frame}>
			{!hasWholeDiary && <DiaryOnItsWay />}
			<DayCheckIn date={date} today={today} />
			{checkIn !== undefined && <DayPastPeriod date={date} today={today} checkIn={checkIn} />}
			<SavedNotes date={date} />
			<DayDoses date={date} today={today} />
			<DayTreatments date={date} />
			<DayEpisodes date={date} />
		</Sheet>
	);
}
