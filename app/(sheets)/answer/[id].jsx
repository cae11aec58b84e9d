import { articleWithId } from '@evenkeel/core/library/articles';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ArticleSheet from '@/components/library/ArticleSheet';

export default function AnswerRoute() {
	const article = articleWithId(useLocalSearchParams().id);
	return article ? <ArticleSheet article={article} /> : <Redirect href="/more/library" />;
}
