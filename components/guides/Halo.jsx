import { Animated, StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { View } from '@/components/ui/elements';
import { useColors } from '@/lib/theme';

const RADII = [50, 42, 34];

/**
 * A guide's soft circle, in a ring that marks a full breath.
 * `scale` may be animated, and its children sit still in the middle.
 */
export default function Halo({ size, scale = 1, children }) {
	const { primary } = useColors();
	return (
		<View
			aria-hidden
			className="items-center justify-center self-center"
			style={{ width: size, height: size }}
		>
			<View className="absolute inset-0 rounded-full border border-border" />
			<Animated.View style={[StyleSheet.absoluteFill, { transform: [{ scale }] }]}>
				<Svg width={size} height={size} viewBox="0 0 100 100">
					{RADII.map((radius) => (
						<Circle key={radius} cx={50} cy={50} r={radius} fill={primary} fillOpacity={0.11} />
					))}
				</Svg>
			</Animated.View>
			{children}
		</View>
	);
}
