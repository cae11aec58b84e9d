import { pressureInWords } from '@evenkeel/core/measurements/measurements';
import HighPressureAdvice from '@/components/measurements/HighPressureAdvice';

export default function RecentHighPressure({ value: { reading, dismiss } }) {
	return (
		<HighPressureAdvice
			title={`Your last blood pressure, ${pressureInWords(reading)}, was very high`}
			onDismiss={dismiss}
		/>
	);
}
