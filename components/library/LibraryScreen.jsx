import { safetyReply } from '@evenkeel/core/assistant/safetyReply';
import { triage } from '@evenkeel/core/assistant/triage';
import { TOPICS } from '@evenkeel/core/library/articles';
import { searchLibrary } from '@evenkeel/core/library/search';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import Reply from '@/components/assistant/Reply';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import ArticleList from '@/components/library/ArticleList';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';

const LONGEST_SEARCH = 200;

function Topics() {
	return (
		<Field label="Topics" hint="The library is free, and works without a connection.">
			<List>
				{TOPICS.map(({ id, icon, title, articles }) => (
					<ActionRow
						key={id}
						icon={icon}
						title={title}
						detail={counted(articles.length, 'answer')}
						onPress={() => router.navigate(`/more/library/${id}`)}
					/>
				))}
			</List>
		</Field>
	);
}

function Results({ query }) {
	const safety = safetyReply(triage(query));
	const articles = searchLibrary(query);
	if (!safety && articles.length === 0) {
		return (
			<EmptyState
				icon="search"
				title="No answer for that"
				message="Try other words, or clear the search to browse by topic."
			>
				<UrgentHelpButton />
			</EmptyState>
		);
	}
	return (
		<>
			{safety && <Reply reply={safety} />}
			{articles.length > 0 && (
				<Field label="Closest answers">
					<ArticleList articles={articles} />
				</Field>
			)}
		</>
	);
}

export default function LibraryScreen() {
	const [typed, setTyped] = useState('');
	const query = useDeferredValue(typed.trim());
	return (
		<Screen>
			<Input
				label="Search the library"
				placeholder="Night sweats, HRT, sleep"
				inputMode="search"
				enterKeyHint="search"
				clearButtonMode="while-editing"
				maxLength={LONGEST_SEARCH}
				value={typed}
				onChangeText={setTyped}
			/>
			{query.length > 1 ? <Results query={query} /> : <Topics />}
		</Screen>
	);
}
