import { addDays, rangeEnding } from '@evenkeel/core/dates';
import { markDays, markInWords } from '@evenkeel/core/diary/calendarMarks';
import { isSameValue } from '@evenkeel/core/sync/answers';
import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import DayMark, { DAY_TINTS } from '@/components/calendar/DayMark';
import { View } from '@/components/ui/elements';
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
			className="flex-1 items-center gap-1 px-0.5 active:opacity-60"
		>
			<Text variant="caption" maxFontSizeMultiplier={1.2} className="text-[13px] leading-[20px]">
				{weekday}
			</Text>
			<View
				className={cn(
					'w-full items-center rounded-md border-2 pb-2 pt-1',
					mark?.isCheckedIn ? DAY_TINTS[mark.dots] : 'bg-card',
					isToday ? 'border-primary' : 'border-transparent',
				)}
			>
				<Text variant="dayNumber" className="mb-0.5 font-strong">
					{dayOfMonth(date)}
				</Text>
				<DayMark {...mark} />
			</View>
		</Pressable>
	);
}

// An entry makes all seven marks afresh, and changes only one.
const MemoisedDay = memo(Day, isSameValue);

/** Her last seven days. A day with nothing on it opens straight into its check-in. */
export default function WeekStrip({ today }) {
	const range = rangeEnding(today, DAYS);
	const diary = useDeferredValue(useDiaryRange(range));
	const marks = diary ? markDays(diary, range) : {};
	const dates = Array.from({ length: DAYS }, (_, index) => addDays(range.from, index));
	return (
		<View className="flex-row px-2 py-3">
			{dates.map((date) => (
				<MemoisedDay key={date} date={date} mark={marks[date]} isToday={date === today} />
			))}
		</View>
	);
}
