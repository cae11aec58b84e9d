import { BREATH_SECONDS } from '@evenkeel/core/guides/player';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, useWindowDimensions } from 'react-native';
import Halo from '@/components/guides/Halo';
import { useReducedMotion } from '@/hooks/useReducedMotion';

const SCALES = { in: 1, out: 0.55 };
const STILL_SCALE = 0.8;
const SETTLE_MS = 600;

/** Grows as she breathes in and shrinks as she breathes out. With no `direction` it settles and waits. */
export default function BreathingCircle({ direction, children }) {
	const { width, height } = useWindowDimensions();
	const isStill = useReducedMotion();
	const [scale] = useState(() => new Animated.Value(SCALES.out));

	useEffect(() => {
		if (isStill) {
			scale.setValue(STILL_SCALE);
			return undefined;
		}
		const motion = Animated.timing(scale, {
			toValue: SCALES[direction ?? 'out'],
			duration: direction ? BREATH_SECONDS[direction] * 1000 : SETTLE_MS,
			easing: Easing.inOut(Easing.sin),
			useNativeDriver: Platform.OS !== 'web',
		});
		motion.start();
		return () => motion.stop();
	}, [scale, direction, isStill]);

	return (
		<Halo size={Math.min(320, width - 40, height * 0.36)} scale={scale}>
			{children}
		</Halo>
	);
}
