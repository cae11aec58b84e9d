import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { markDays, markInWords } from '@evenkeel/core/diary/calendarMarks';
import { router } from 'expo-router';
import { View } from 'react-native';
import DayMark from '@/components/calendar/DayMark';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { cn } from '@/lib/cn';
import { dayOfMonth, weekdayName } from '@/lib/format';

const DAYS = 7;

function Day({ date, mark, isToday }) {
	const weekday = weekdayName(new Date(date).getUTCDay());
	return (
		<Pressable
			role="button"
			aria-label={`${weekday} ${dayOfMonth(date)}, ${markInWords(mark)}`}
			onPress={() => router.navigate(mark ? `/day/${date}` : `/check-in/${date}`)}
			className={cn(
				'flex-1 items-center rounded-lg pb-2.5 pt-1.5 active:opacity-60',
				isToday ? 'bg-accent' : 'bg-card',
			)}
		>
			<Text variant="caption" maxFontSizeMultiplier={1.2} className="text-[13px] leading-[20px]">
				{weekday}
			</Text>
			<Text variant="dayNumber" className="mb-1 font-strong">
				{dayOfMonth(date)}
			</Text>
			<DayMark {...mark} />
		</Pressable>
	);
}

/** Her last seven days. A day with nothing on it opens straight into its check-in. */
export default function WeekStrip({ today }) {
	const range = rangeEnding(today, DAYS);
	const diary = useDiaryRange(range);
	const marks = diary ? markDays(diary, range) : {};
	const dates = Array.from({ length: DAYS }, (_, index) => addDays(range.from, index));
	return (
		<View className="flex-row p-1.5">
			{dates.map((date) => (
				<Day key={date} date={date} mark={marks[date]} isToday={date === today} />
			))}
		</View>
	);
}
