import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';

export default function ArticleList({ articles }) {
	return (
		<List>
			{articles.map(({ id, question }) => (
				<ActionRow key={id} title={question} onPress={() => router.navigate(`/answer/${id}`)} />
			))}
		</List>
	);
}
