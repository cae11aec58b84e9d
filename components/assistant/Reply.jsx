import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { fittedToHer } from '@evenkeel/core/assistant/fittedToHer';
import { articleWithId } from '@evenkeel/core/library/articles';
import { router } from 'expo-router';
import Helplines from '@/components/assistant/Helplines';
import QuestionList from '@/components/assistant/QuestionList';
import ReplyPart from '@/components/assistant/ReplyPart';
import ArticleList from '@/components/library/ArticleList';
import SourceLinks from '@/components/library/SourceLinks';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Live } from '@/components/ui/live';
import { Text } from '@/components/ui/text';
import { useUser } from '@/hooks/diary/useUser';

/** The numbers come straight after the first paragraph, so that they are on screen without scrolling. */
function SafetyReply({ reply: { kind, text, sources } }) {
	const [first, ...rest] = text.split('\n\n');
	return (
		<Live role="alert" message={first}>
			<Card className="border border-destructive">
				<Text variant="strong">{first}</Text>
				<Helplines purpose={kind} />
				<Text>{rest.join('\n\n')}</Text>
				<Button variant="ghost" icon="globe" onPress={() => router.navigate('/urgent-help')}>
					Numbers for another country
				</Button>
				<SourceLinks sources={sources} />
			</Card>
		</Live>
	);
}

/** After an answer, more to read. Where there was none, questions to ask in its place. */
function WhatNext({ reply: { kind, related = [] }, asking }) {
	const articles = related.map(articleWithId).filter(Boolean);
	if (articles.length === 0) return null;
	if (kind === 'off_topic' && asking.canAsk)
		return <QuestionList questions={articles.map(({ question }) => question)} asking={asking} />;
	return (
		<Field label={kind === 'emergency' ? 'If this is not urgent' : 'More in the library'}>
			<ArticleList articles={articles} />
		</Field>
	);
}

/** The reply to her `question`. Only the newest is given `asking`, and offers what to read or ask next. */
export default function Reply({ reply, question, asking }) {
	const { medicalContext } = useUser();
	const whatNext = asking && <WhatNext reply={reply} asking={asking} />;
	if (isUrgent(reply))
		return (
			<>
				<SafetyReply reply={reply} />
				{whatNext}
			</>
		);
	const parts = reply.parts ?? [{ as: 'note', text: reply.text }];
	return (
		<>
			<Card>
				{(reply.usedHistory ? fittedToHer(parts, medicalContext) : parts).map((part, position) => (
					<ReplyPart key={position} part={part} question={question} />
				))}
				{reply.isReworded && (
					<Text variant="caption">Reworded by an AI model from the library’s answer.</Text>
				)}
				<SourceLinks sources={reply.sources} />
			</Card>
			{whatNext}
		</>
	);
}
