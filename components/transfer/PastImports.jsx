import { localDate } from '@evenkeel/core/dates';
import { asTyped } from '@evenkeel/core/english';
import { useState } from 'react';
import { recordCounts } from '@/components/transfer/recordCounts';
import UndoImportDialog from '@/components/transfer/UndoImportDialog';
import { Button } from '@/components/ui/button';
import { List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { dayWithYear } from '@/lib/format';
import { readClock } from '@/services/clock';

function detailOf({ importedAt, counts = {} }) {
	const day = dayWithYear(localDate(importedAt, readClock().timeZone));
	return [day, recordCounts((entity) => counts[entity])].filter(Boolean).join(' · ');
}

/** The files that she has imported on any phone, newest first, each with Undo. */
export default function PastImports() {
	const imports = (useRecords('imports') ?? [])
		.filter(({ undoneAt }) => !undoneAt)
		.sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt));
	const hasWholeDiary = useHasWholeDiary();
	const [chosen, setChosen] = useState(null);
	const close = () => setChosen(null);
	if (imports.length === 0) return null;
	return (
		<Section title="Your imports">
			<List>
				{imports.map((record) => (
					<Row key={record.id} title={asTyped(record.fileName)} detail={detailOf(record)}>
						<Button
							variant="secondary"
							size="small"
							aria-label={`Undo ${asTyped(record.fileName)}`}
							disabled={!hasWholeDiary}
							onPress={() => setChosen(record)}
						>
							Undo
						</Button>
					</Row>
				))}
			</List>
			{chosen && <UndoImportDialog record={chosen} onUndone={close} onCancel={close} />}
		</Section>
	);
}
