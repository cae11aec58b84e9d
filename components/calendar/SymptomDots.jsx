import { View } from 'react-native';

/** More dots for a heavier day, and a ring for a check-in without symptoms. */
export default function SymptomDots({ count }) {
	return (
		<View className="flex-row gap-0.5">
			{count === 0 && <View className="h-2 w-2 rounded-full border border-primary" />}
			{Array.from({ length: count }, (_, index) => (
				<View key={index} className="h-2 w-2 rounded-full bg-primary" />
			))}
		</View>
	);
}
