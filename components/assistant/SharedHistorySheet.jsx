import { summaryLines } from '@evenkeel/core/assistant/summaryLines';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { List, Row } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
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
		<Field label="Your last 30 days">
			<List>
				{lines.map((line) => (
					<Row key={line} title={line} />
				))}
			</List>
		</Field>
	);
}

export default function SharedHistorySheet() {
	const summary = useHistorySummary();
	return (
		<Sheet title="What is shared" scrollProps={{ tabIndex: 0 }}>
			<Notice
				icon="lock"
				title="Your notes are never included"
				message="With “Use my history” on, this summary goes with your question. What a reply says of your treatments, cycles or medical context is added on this phone. With it off, only your question is sent."
			/>
			{summary ? <Figures lines={summaryLines(summary)} /> : <Skeleton cards={1} />}
		</Sheet>
	);
}
