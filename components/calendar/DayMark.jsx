import { View } from 'react-native';

/** More dots for a harder day, a ring for a check-in without symptoms, and a dash for episodes alone. */
export default function DayMark({ isCheckedIn, dots = 0, episodeCount }) {
	return (
		<View className="h-2 flex-row items-center gap-0.5">
			{!isCheckedIn && episodeCount > 0 && <View className="h-1 w-3 rounded-full bg-primary" />}
			{isCheckedIn && dots === 0 && <View className="h-2 w-2 rounded-full border border-primary" />}
			{Array.from({ length: isCheckedIn ? dots : 0 }, (_, index) => (
				<View key={index} className="h-2 w-2 rounded-full bg-primary" />
			))}
		</View>
	);
}
