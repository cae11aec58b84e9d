import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import SymptomDots from '@/components/calendar/SymptomDots';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { longDay } from '@/lib/format';

const SYMPTOM_LOADS = ['no symptoms', 'lighter symptoms', 'some symptoms', 'harder symptoms'];

function describeDay(date, mark) {
	const parts = [
		longDay(date),
		mark?.isCheckedIn ? `checked in, ${SYMPTOM_LOADS[mark.dots]}` : 'no check-in',
		mark?.hasPeriod && 'bleeding',
		mark?.episodeCount > 0 && counted(mark.episodeCount, 'episode'),
		mark?.hasTreatmentEvent && 'treatment change',
	];
	return parts.filter(Boolean).join(', ');
}

export default function CalendarDay({ date, today, mark }) {
	// After a flight west, a day that she has logged can lie ahead of her.
	const isOutOfReach = date > today && !mark;
	return (
		<Pressable
			role="button"
			aria-label={describeDay(date, mark)}
			disabled={isOutOfReach}
			onPress={() => router.navigate(`/day/${date}`)}
			className={cn(
				'min-h-[58px] w-full items-center gap-0.5 rounded-lg border pt-1 active:opacity-60',
				date === today ? 'border-primary bg-accent' : 'border-card bg-card',
				isOutOfReach && 'opacity-40',
			)}
		>
			<Text variant={date === today ? 'strong' : 'body'} maxFontSizeMultiplier={1.6}>
				{Number(date.slice(8))}
			</Text>
			<View className="h-2">{mark?.isCheckedIn && <SymptomDots count={mark.dots} />}</View>
			<View className="h-4 flex-row items-center">
				{mark?.hasPeriod && <Icon name="droplet" size={13} color="period" />}
				{mark?.hasTreatmentEvent && <Icon name="flag" size={13} color="foreground" />}
			</View>
		</Pressable>
	);
}
