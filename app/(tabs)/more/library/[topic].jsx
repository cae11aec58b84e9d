import { TOPICS } from '@evenkeel/core/library/articles';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import ArticleList from '@/components/library/ArticleList';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

export default function LibraryTopicRoute() {
	const params = useLocalSearchParams();
	const topic = TOPICS.find(({ id }) => id === params.topic);
	if (!topic) return <Redirect href="/more/library" />;
	return (
		<Screen>
			<Stack.Screen options={{ title: 'Library' }} />
			<Text variant="question">{topic.title}</Text>
			<ArticleList articles={topic.articles} />
		</Screen>
	);
}
