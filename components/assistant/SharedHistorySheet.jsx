import { summaryLines } from '@evenkeel/core/assistant/summaryLines';
import { EmptyState } from '@/components/ui/empty-state';
import { List, Row } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHistorySummary } from '@/hooks/assistant/useHistorySummary';

function Figures({ lines }) {
	if (lines.length === 0) {
		return (
			<EmptyState
				icon="book"
				title="Nothing to share yet"
				message="Check in for a few days, and your figures will appear here."
			/>
		);
	}
	return (
		<List>
			{lines.map((line) => (
				<Row key={line} title={line} />
			))}
		</List>
	);
}

export default function SharedHistorySheet() {
	const summary = useHistorySummary();
	return (
		<Sheet title="What is shared" scrollProps={{ tabIndex: 0 }}>
			<Text>With “Use my history” on, this summary of your last 30 days goes with your question.</Text>
			{summary ? <Figures lines={summaryLines(summary)} /> : <Skeleton cards={1} />}
			<Notice
				icon="lock"
				message="Your notes are never included. With it off, the assistant gets only your question."
			/>
		</Sheet>
	);
}
