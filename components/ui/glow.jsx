import { LinearGradient } from 'expo-linear-gradient';
import { useColors } from '@/lib/theme';

/** The soft gradient behind the top of a screen. */
export function Glow({ height = 340 }) {
	const { glow, background } = useColors();
	return (
		<LinearGradient
			colors={[glow, background]}
			style={{ position: 'absolute', top: 0, left: 0, right: 0, height }}
		/>
	);
}
