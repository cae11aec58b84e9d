import { monthOf } from '@evenkeel/core/dates';
import { counted } from '@evenkeel/core/words';
import { useState } from 'react';
import BleedingSummary from '@/components/bleeding/BleedingSummary';
import TwelveMonthMark from '@/components/bleeding/TwelveMonthMark';
import CalendarDay from '@/components/calendar/CalendarDay';
import CalendarKey from '@/components/calendar/CalendarKey';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { MonthGrid } from '@/components/ui/month-grid';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFirstDayOfWeek } from '@/hooks/diary/useUser';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useCalendarMonth } from '@/hooks/useCalendarMonth';
import { useToday } from '@/hooks/useClock';

function describeMonth(marks) {
	const { length } = Object.values(marks).filter(({ isCheckedIn }) => isCheckedIn);
	return `${length > 0 ? counted(length, 'check-in') : 'No check-ins'} this month. Tap a day to open it.`;
}

export default function CalendarScreen() {
	const today = useToday();
	const thisMonth = monthOf(today);
	const [earlierMonth, setEarlierMonth] = useState(null);
	const month = earlierMonth ?? thisMonth;
	const marks = useCalendarMonth(month);
	const firstDayOfWeek = useFirstDayOfWeek();
	const hasWholeDiary = useHasWholeDiary();

	return (
		<Screen>
			{hasWholeDiary ? <TwelveMonthMark /> : <DiaryOnItsWay />}
			<MonthGrid
				month={month}
				latestMonth={thisMonth}
				onMonthChange={(next) => setEarlierMonth(next === thisMonth ? null : next)}
				firstDayOfWeek={firstDayOfWeek}
				renderDay={(date) => <CalendarDay date={date} today={today} mark={marks?.[date]} />}
			/>
			{earlierMonth && (
				<Button variant="ghost" className="-my-2" onPress={() => setEarlierMonth(null)}>
					Back to this month
				</Button>
			)}
			<CalendarKey />
			{marks && hasWholeDiary && (
				<Text variant="caption" className="text-center">
					{describeMonth(marks)}
				</Text>
			)}
			<BleedingSummary />
		</Screen>
	);
}
