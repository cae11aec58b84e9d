import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Whether she has asked her phone for less motion. */
export function useReducedMotion() {
	const [isReduced, setIsReduced] = useState(false);
	useEffect(() => {
		AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
		const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
		return () => subscription.remove();
	}, []);
	return isReduced;
}
