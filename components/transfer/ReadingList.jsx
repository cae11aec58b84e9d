import { asTyped } from '@evenkeel/core/english';
import { counted } from '@evenkeel/core/words';
import { useState } from 'react';
import { readingInWords, valuesInWords } from '@/components/transfer/readingInWords';
import { Button } from '@/components/ui/button';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { READINGS } from '@/constants/transfer';

const SHOWN_AT_FIRST = 10;
const SHOWN_WITH_EACH_TAP = 50;

const isUnused = ({ reading, isUnclear }) => reading.as === 'nothing' && !isUnclear;

/** A file's columns or tags, each with how it is read. A long list starts with those that are used. */
export default function ReadingList({ title, items, onOpen }) {
	const [shown, setShown] = useState(SHOWN_AT_FIRST);
	if (items.length === 0) return null;
	const ordered =
		items.length > SHOWN_AT_FIRST ? [...items].sort((a, b) => isUnused(a) - isUnused(b)) : items;
	return (
		<Section title={title} hint="Tap one to change it, or to leave it out.">
			<List>
				{ordered.slice(0, shown).map((item) => (
					<ActionRow
						key={item.key}
						icon={item.isUnclear ? 'help-circle' : READINGS[item.reading.as].icon}
						tone={READINGS[item.reading.as].tone}
						title={asTyped(item.title)}
						detail={`${readingInWords(item)}\n${item.values ? valuesInWords(item.values) : counted(item.count, 'time')}`}
						onPress={() => onOpen(item)}
					/>
				))}
			</List>
			{items.length > shown && (
				<Button variant="ghost" size="small" onPress={() => setShown(shown + SHOWN_WITH_EACH_TAP)}>
					{`Show ${Math.min(items.length - shown, SHOWN_WITH_EACH_TAP)} more`}
				</Button>
			)}
		</Section>
	);
}
