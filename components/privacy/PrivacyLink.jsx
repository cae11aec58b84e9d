import { router } from 'expo-router';
import { Button } from '@/components/ui/button';

export default function PrivacyLink() {
	return (
		<Button variant="ghost" onPress={() => router.navigate('/privacy')}>
			Privacy policy
		</Button>
	);
}
