import { windowsFor } from '@evenkeel/core/patterns/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import PatternSheet from '@/components/patterns/PatternSheet';
import { useHasPlus } from '@/hooks/diary/useUser';

export default function PatternRoute() {
	const params = useLocalSearchParams();
	const window = windowsFor(useHasPlus()).find((days) => String(days) === params.days);
	return window ? <PatternSheet window={window} reference={params.which} /> : <Redirect href="/patterns" />;
}
