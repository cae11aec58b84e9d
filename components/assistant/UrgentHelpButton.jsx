import { router } from 'expo-router';
import { Button } from '@/components/ui/button';

export default function UrgentHelpButton(props) {
	return (
		<Button variant="danger" icon="phone" onPress={() => router.navigate('/urgent-help')} {...props}>
			Get urgent help
		</Button>
	);
}
