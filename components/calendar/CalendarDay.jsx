import { markInWords } from '@evenkeel/core/diary/calendarMarks';
import { router } from 'expo-router';
import { View } from 'react-native';
import DayMark from '@/components/calendar/DayMark';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { dayOfMonth, longDay } from '@/lib/format';

export default function CalendarDay({ date, today, mark }) {
	// After a flight west, a day that she has logged can lie ahead of her.
	const isOutOfReach = date > today && !mark;
	return (
		<Pressable
			role="button"
			aria-label={`${longDay(date)}, ${markInWords(mark)}`}
			disabled={isOutOfReach}
			onPress={() => router.navigate(`/day/${date}`)}
			className={cn(
				'min-h-[58px] w-full items-center gap-0.5 rounded-lg border pt-1 active:opacity-60',
				date === today ? 'border-primary bg-accent' : 'border-card bg-card',
				isOutOfReach && 'opacity-40',
			)}
		>
			<Text variant="dayNumber" className={date === today && 'font-strong'}>
				{dayOfMonth(date)}
			</Text>
			<DayMark {...mark} />
			<View className="h-4 flex-row items-center">
				{mark?.hasPeriod && <Icon name="droplet" size={13} color="period" />}
				{mark?.hasTreatmentEvent && <Icon name="flag" size={13} color="foreground" />}
			</View>
		</Pressable>
	);
}
