import { asTyped } from '@evenkeel/core/english';
import { useState } from 'react';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';

const SHOWN_AT_FIRST = 3;

function SkippedRow({ reason, places, count }) {
	const [isOpen, setIsOpen] = useState(false);
	const shown = isOpen ? places : places.slice(0, SHOWN_AT_FIRST);
	const more = count - shown.length;
	const detail = asTyped([...shown, ...(more > 0 ? [`and ${more.toLocaleString()} more`] : [])].join('\n'));
	if (places.length <= SHOWN_AT_FIRST) return <Row title={reason} detail={detail} />;
	return (
		<ActionRow
			title={reason}
			detail={detail}
			endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
			onPress={() => setIsOpen(!isOpen)}
		/>
	);
}

/** Everything in a file that is not read, by reason. */
export default function SkippedList({ groups }) {
	if (groups.length === 0) return null;
	return (
		<Section title="Skipped">
			<List>
				{groups.map((group) => (
					<SkippedRow key={group.reason} {...group} />
				))}
			</List>
		</Section>
	);
}
