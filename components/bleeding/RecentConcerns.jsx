import { router } from 'expo-router';
import { View } from 'react-native';
import ConcernCard from '@/components/bleeding/ConcernCard';
import { Button } from '@/components/ui/button';
import { useHasBledLately, useRecentConcerns } from '@/hooks/bleeding/useBleeding';
import { useDismissal } from '@/hooks/useDismissal';

function Concerns() {
	const concerns = useRecentConcerns();
	const latestDate = concerns
		.map(({ date }) => date)
		.sort()
		.at(-1);
	const { isShown, dismiss } = useDismissal('bleeding', latestDate);
	if (concerns.length === 0 || !isShown) return null;
	return (
		<ConcernCard concerns={concerns}>
			<View className="flex-row flex-wrap gap-2 pt-2">
				<Button variant="outline" onPress={dismiss}>
					Got it
				</Button>
				<Button variant="ghost" onPress={() => router.navigate('/periods')}>
					See the days
				</Button>
			</View>
		</ConcernCard>
	);
}

/** Earlier months load only when she has bled lately. */
export default function RecentConcerns() {
	return useHasBledLately() ? <Concerns /> : null;
}
