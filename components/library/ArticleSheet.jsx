import SaveQuestion from '@/components/appointments/SaveQuestion';
import { useUser } from '@/hooks/diary/useUser';
import { DISCLAIMER } from '@evenkeel/core/diary/vocabulary';
import { cancerCautionFor, textOf } from '@evenkeel/core/library/articles';
import { sourcesNamed } from '@evenkeel/core/library/sources';
import SourceLinks from '@/components/library/SourceLinks';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

export default function ArticleSheet({ article }) {
	const withoutHormones = useUser().medicalContext.includes('breastCancer') && article.withoutHormones;
	const caution = cancerCautionFor(`${textOf(article)} ${article.helps ?? ''}`);
	return (
		<Sheet title="Library" className="gap-4 pt-2">
			<Text variant="question">{article.question}</Text>
			{withoutHormones && (
				<Notice tone="treatment" icon="shield" title="After breast cancer" message={withoutHormones} />
			)}
			<Text variant="lead">{article.answer}</Text>
			{article.helps && !withoutHormones && (
				<Notice tone="treatment" icon="life-buoy" title="What helps" message={article.helps} />
			)}
			<Notice icon="sun" title="What you can try" message={article.toTry} />
			<Notice tone="warm" icon="user-check" title="When to see a doctor" message={article.seeDoctor}>
				{caution && <Text className="mt-1">{caution}</Text>}
			</Notice>
			<SaveQuestion text={article.question} />
			<Card>
				<SourceLinks sources={sourcesNamed(article.sources)} />
				<Text variant="caption">
					The answer rests on these sources. Some of the things to try are Evenkeel’s own ideas.
				</Text>
			</Card>
			<Text variant="caption">{DISCLAIMER}</Text>
		</Sheet>
	);
}
