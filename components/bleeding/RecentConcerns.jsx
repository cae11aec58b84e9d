import { router } from 'expo-router';
import ConcernCard from '@/components/bleeding/ConcernCard';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { useConcernDismissal } from '@/hooks/bleeding/useUnseenConcerns';

export default function RecentConcerns({ value: concerns }) {
	const dismiss = useConcernDismissal();
	return (
		<ConcernCard concerns={concerns}>
			<View className="flex-row flex-wrap gap-2 pt-2">
				<Button variant="outline" onPress={() => dismiss(concerns)}>
					Got it
				</Button>
				<Button variant="ghost" onPress={() => router.navigate('/periods')}>
					See the days
				</Button>
			</View>
		</ConcernCard>
	);
}
