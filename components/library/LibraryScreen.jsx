import AnswersForYou from '@/components/library/AnswersForYou';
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
import { SearchInput } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Banner } from '@/components/ui/tile';

const TOPIC_TONES = {
	flashes: 'warm',
	'sleep-and-mind': 'sleep',
	periods: 'period',
	body: 'mood',
	bones: 'warm',
	heart: 'warm',
	'skin-and-hair': 'mood',
	intimate: 'period',
	bladder: 'period',
	hormones: 'treatment',
	'hrt-products': 'treatment',
	'other-treatments': 'treatment',
	remedies: 'treatment',
	'breast-cancer': 'sleep',
	'womb-tests': 'period',
	'womb-and-ovaries': 'period',
	operations: 'period',
};

function Topics() {
	return (
		<Section title="Topics">
			<List>
				{TOPICS.map(({ id, icon, title, articles }) => (
					<ActionRow
						key={id}
						icon={icon}
						tone={TOPIC_TONES[id]}
						title={title}
						detail={counted(articles.length, 'answer')}
						onPress={() => router.navigate(`/more/library/${id}`)}
					/>
				))}
			</List>
		</Section>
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
				<Section title="Closest answers">
					<ArticleList articles={articles} />
				</Section>
			)}
		</>
	);
}

export default function LibraryScreen() {
	const [typed, setTyped] = useState('');
	const query = useDeferredValue(typed.trim());
	return (
		<Screen>
			<SearchInput
				label="Search the library"
				placeholder="Night sweats, HRT, sleep"
				value={typed}
				onChangeText={setTyped}
			/>
			{query.length > 1 ? (
				<Results query={query} />
			) : (
				<>
					<Banner
						tone="sleep"
						art="book"
						title="Short answers, with their sources"
						detail="The library is free, and works without a connection."
					/>
					<AnswersForYou />
					<Topics />
				</>
			)}
		</Screen>
	);
}
