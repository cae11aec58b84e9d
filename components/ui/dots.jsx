import { View } from '@/components/ui/elements';

/** One to three dots for how strong something was. They repeat a word, so screen readers skip them. */
export function Dots({ count, color, size = 8 }) {
	const dot = { width: size, height: size, borderRadius: size / 2, backgroundColor: color };
	return (
		<View className="flex-row gap-0.5">
			{Array.from({ length: count }, (_, index) => (
				<View key={index} style={dot} />
			))}
		</View>
	);
}
