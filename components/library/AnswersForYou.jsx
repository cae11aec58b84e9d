import { answersFor } from '@evenkeel/core/library/answersFor';
import ArticleList from '@/components/library/ArticleList';
import { Section } from '@/components/ui/section';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

export default function AnswersForYou() {
	const articles = answersFor(useUser(), useToday());
	if (articles.length === 0) return null;
	return (
		<Section
			title="Answers for you"
			hint="Chosen by what you want help with, your medical context and your age."
		>
			<ArticleList articles={articles} />
		</Section>
	);
}
