import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { articleWithId } from '@evenkeel/core/library/articles';
import { router } from 'expo-router';
import Helplines from '@/components/assistant/Helplines';
import ArticleList from '@/components/library/ArticleList';
import SourceLinks from '@/components/library/SourceLinks';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Live } from '@/components/ui/live';
import { Text } from '@/components/ui/text';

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

export default function Reply({ reply, isLatest = false }) {
	if (isUrgent(reply)) return <SafetyReply reply={reply} />;
	const related = isLatest ? (reply.related ?? []).map(articleWithId).filter(Boolean) : [];
	return (
		<>
			<Card>
				<Text selectable>{reply.text}</Text>
				<SourceLinks sources={reply.sources} />
			</Card>
			{related.length > 0 && (
				<Field label="More in the library">
					<ArticleList articles={related} />
				</Field>
			)}
		</>
	);
}
