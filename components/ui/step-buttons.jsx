import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';

/** Back and Next under a form with steps. Android's back button goes back a step too. */
export function StepButtons({ step, count, onStep, finishLabel, onFinish, busy }) {
	const isLast = step === count - 1;

	// A screen reader stays on the button, and would not say that the page has changed.
	const saidStep = useRef(step);
	useEffect(() => {
		if (step !== saidStep.current) AccessibilityInfo.announceForAccessibility(`Step ${step + 1} of ${count}`);
		saidStep.current = step;
	}, [step, count]);

	useFocusEffect(
		useCallback(() => {
			if (Platform.OS !== 'android' || step === 0) return undefined;
			const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
				onStep(step - 1);
				return true;
			});
			return () => subscription.remove();
		}, [step, onStep]),
	);

	return (
		<View className="flex-row gap-3">
			{step > 0 && (
				<Button variant="outline" onPress={() => onStep(step - 1)}>
					Back
				</Button>
			)}
			<Button className="flex-1" busy={busy} onPress={isLast ? onFinish : () => onStep(step + 1)}>
				{isLast ? finishLabel : 'Next'}
			</Button>
		</View>
	);
}
