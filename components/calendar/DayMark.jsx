import { View } from '@/components/ui/elements';

/** The tint behind a day, by its number of dots. */
export const DAY_TINTS = ['bg-background', 'bg-day-1', 'bg-day-2', 'bg-day-3'];

/** More dots for a harder day, a ring for a check-in without symptoms, and a dash for episodes alone. */
export default function DayMark({ isCheckedIn, areSymptomsKnown = true, dots = 0, episodeCount }) {
	return (
		<View className="h-2 flex-row items-center gap-0.5">
			{!isCheckedIn && episodeCount > 0 && <View className="h-1 w-3 rounded-full bg-day-dot" />}
			{isCheckedIn && areSymptomsKnown && dots === 0 && (
				<View className="h-2 w-2 rounded-full border border-muted-foreground" />
			)}
			{Array.from({ length: isCheckedIn ? dots : 0 }, (_, index) => (
				<View key={index} className="h-2 w-2 rounded-full bg-day-dot" />
			))}
		</View>
	);
}
