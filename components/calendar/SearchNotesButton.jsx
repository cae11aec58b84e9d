import { router } from 'expo-router';
import { IconButton } from '@/components/ui/icon-button';

export default function SearchNotesButton() {
	return (
		<IconButton
			icon="search"
			size={22}
			label="Search your diary"
			className="bg-card"
			onPress={() => router.navigate('/notes')}
		/>
	);
}
