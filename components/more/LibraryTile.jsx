import { ARTICLES } from '@evenkeel/core/library/articles';
import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';

export default function LibraryTile() {
	return (
		<HubTile
			title="Library"
			status={`${ARTICLES.length} short answers`}
			detail="With their sources"
			tone="sleep"
			art="book"
			onPress={() => router.navigate('/more/library')}
		/>
	);
}
