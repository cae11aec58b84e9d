import { levelWords, markInWords } from '@evenkeel/core/diary/calendarMarks';
import { router } from 'expo-router';
import DayCell from '@/components/calendar/DayCell';
import DayMark from '@/components/calendar/DayMark';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';
import { dayOfMonth, longDay } from '@/lib/format';

/** With a filter, the dots and the tint speak for that subject alone. */
const filtered = (mark) => ({ isCheckedIn: Number.isInteger(mark?.level), dots: mark?.level ?? 0 });

const subjectInBrief = (subject, mark) =>
	`, ${subject.name}: ${(levelWords(subject)[mark?.level] ?? NOT_RECORDED).toLowerCase()}`;

export default function CalendarDay({ date, today, mark, subject, isInDiary }) {
	const shown = subject ? filtered(mark) : mark;
	// After a flight west, a day that she has logged can lie ahead of her.
	const isToCome = date > today && !mark;
	const blank = isToCome || !(isInDiary || mark) ? 'plain' : 'unrecorded';
	return (
		<Pressable
			role="button"
			aria-label={`${longDay(date)}, ${markInWords(mark)}${subject ? subjectInBrief(subject, mark) : ''}`}
			onPress={() => router.navigate(`/day/${date}`)}
			className="flex-1 active:opacity-60"
		>
			<DayCell
				level={shown?.isCheckedIn ? shown.dots : blank}
				isToday={date === today}
				className="m-0.5 min-h-[50px] gap-0.5 rounded-md pb-1"
			>
				<Text variant="dayNumber" className={isToCome ? 'text-muted-foreground' : 'font-strong'}>
					{dayOfMonth(date)}
				</Text>
				{date === today && !mark ? (
					<View className="h-2 justify-center">
						<Icon name="plus" size={14} />
					</View>
				) : (
					<DayMark {...shown} />
				)}
			</DayCell>
			{mark?.hasTreatmentEvent && (
				<View className="absolute -top-0.5 right-0 rounded-full bg-treatment p-[3px]">
					<Icon name="flag" size={9} color="card" />
				</View>
			)}
		</Pressable>
	);
}
