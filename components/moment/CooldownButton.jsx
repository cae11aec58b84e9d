import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useRecentHotFlash } from '@/hooks/moment/useRecentHotFlash';

/** Always there, and it steps forward for ten minutes after a hot flash is logged. */
export default function CooldownButton() {
	const isOffered = Boolean(useRecentHotFlash());
	return (
		<>
			<Button
				variant={isOffered ? 'primary' : 'secondary'}
				icon="wind"
				onPress={() => router.navigate('/cooldown')}
			>
				Start cooldown
			</Button>
			{isOffered && (
				<Text variant="muted" className="text-center">
					Would a minute of slow breathing help?
				</Text>
			)}
		</>
	);
}
