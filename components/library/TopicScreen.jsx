import ArticleList from '@/components/library/ArticleList';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function TopicScreen({ topic }) {
	return (
		<Screen>
			<Text variant="question">{topic.title}</Text>
			<ArticleList articles={topic.articles} />
		</Screen>
	);
}
