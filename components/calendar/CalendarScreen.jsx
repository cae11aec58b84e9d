import { monthOf } from '@evenkeel/core/dates';
import { counted } from '@evenkeel/core/words';
import { useState } from 'react';
import BleedingSummary from '@/components/bleeding/BleedingSummary';
import TwelveMonthMark from '@/components/bleeding/TwelveMonthMark';
import BleedBands from '@/components/calendar/BleedBands';
import CalendarDay from '@/components/calendar/CalendarDay';
import CalendarFilter from '@/components/calendar/CalendarFilter';
import CalendarKey from '@/components/calendar/CalendarKey';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import TrendsRow from '@/components/trends/TrendsRow';
import { Button } from '@/components/ui/button';
import { MonthGrid } from '@/components/ui/month-grid';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useCalendarMonth } from '@/hooks/calendar/useCalendarMonth';
import { useFirstDayOfWeek } from '@/hooks/diary/useUser';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useSubjects } from '@/hooks/trends/useSubjects';
import { useToday } from '@/hooks/useClock';

const hasLevels = ({ kind }) => kind === 'symptom' || kind === 'rating';

function describeMonth({ marks, sentence }, subject) {
	if (subject) return sentence ?? `${subject.name}: not recorded this month.`;
	const { length } = Object.values(marks).filter(({ isCheckedIn }) => isCheckedIn);
	return `${length > 0 ? counted(length, 'check-in') : 'No check-ins'} this month. Tap a day to open it.`;
}

export default function CalendarScreen() {
	const today = useToday();
	const thisMonth = monthOf(today);
	const [earlierMonth, setEarlierMonth] = useState(null);
	const month = earlierMonth ?? thisMonth;
	const subjects = useSubjects().subjects.filter(hasLevels);
	const [subjectId, setSubjectId] = useState(null);
	const subject = subjects.find(({ id }) => id === subjectId);
	const shown = useCalendarMonth(month, subject);
	const firstDayOfWeek = useFirstDayOfWeek();
	const hasWholeDiary = useHasWholeDiary();
	const isLoading = !shown || !hasWholeDiary;

	return (
		<Screen className="gap-2 pt-1">
			{hasWholeDiary ? <TwelveMonthMark /> : <DiaryOnItsWay />}
			<CalendarFilter subjects={subjects} chosen={subject} onChoose={setSubjectId} />
			<MonthGrid
				month={month}
				latestMonth={thisMonth}
				onMonthChange={(next) => setEarlierMonth(next === thisMonth ? null : next)}
				firstDayOfWeek={firstDayOfWeek}
				renderDay={(date) => (
					<CalendarDay
						date={date}
						today={today}
						mark={shown?.marks[date]}
						subject={subject}
						isInDiary={!isLoading && date >= shown.firstCheckIn}
					/>
				)}
				renderUnderWeek={(dates) =>
					shown?.bleeds.length > 0 && <BleedBands dates={dates} bleeds={shown.bleeds} />
				}
			>
				<CalendarKey subject={subject} marks={Object.values(shown?.marks ?? {})} />
			</MonthGrid>
			{!isLoading && (
				<Text variant={subject ? 'strong' : 'caption'} className="py-1 text-center">
					{describeMonth(shown, subject)}
				</Text>
			)}
			{earlierMonth && (
				<Button variant="ghost" size="small" className="-mt-2" onPress={() => setEarlierMonth(null)}>
					Back to this month
				</Button>
			)}
			<TrendsRow subject={subject} />
			<BleedingSummary />
		</Screen>
	);
}
