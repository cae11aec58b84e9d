import { TOPICS } from '@evenkeel/core/library/articles';
import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import TopicScreen from '@/components/library/TopicScreen';

export default function LibraryTopicRoute() {
	const params = useLocalSearchParams();
	const topic = TOPICS.find(({ id }) => id === params.topic);
	if (!topic) return <Redirect href="/more/library" />;
	return (
		<>
			<Stack.Screen options={{ title: 'Library' }} />
			<TopicScreen topic={topic} />
		</>
	);
}
