import { asTyped } from '@evenkeel/core/english';
import { counted, listed } from '@evenkeel/core/words';
import { recordCounts } from '@/components/transfer/recordCounts';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { SOURCES } from '@/constants/transfer';
import { dayWithYear } from '@/lib/format';

function headline({ isEmpty, hasEntries, additions }) {
	if (isEmpty) return hasEntries ? 'Nothing new to add' : 'No entries could be read';
	return `${recordCounts((entity) => additions[entity].length) || 'Details about you'} to add`;
}

const span = ({ from, to }) =>
	from === to ? dayWithYear(from) : `${dayWithYear(from)} to ${dayWithYear(to)}`;

/** What saving the file would do to her diary. */
export default function ImportOutcome({ fileName, source, plan }) {
	return (
		<Card className="gap-1">
			<Text variant="caption">
				{SOURCES[source].name} · {asTyped(fileName)}
			</Text>
			<Text variant="title">{headline(plan)}</Text>
			{plan.range && <Text>{span(plan.range)}</Text>}
			{plan.filledDays > 0 && (
				<Text variant="muted">
					{counted(plan.filledDays, 'day that you logged gets its', 'days that you logged get their')} blanks
					filled in. Your answers stay.
				</Text>
			)}
			{plan.keptDays > 0 && (
				<Text variant="muted">
					{counted(plan.keptDays, 'day is', 'days are')} already in your diary, and will not change.
				</Text>
			)}
			{plan.repeats.checkIns.length > 0 && (
				<Text variant="muted">
					Where an earlier import says something else, its answer stays. To use this file’s, undo that one
					first.
				</Text>
			)}
			{plan.profile && <Text variant="muted">Blank settings and answers about you will be filled in.</Text>}
			{plan.switchedOff.length > 0 && (
				<Text variant="muted">
					{listed(plan.switchedOff.map(({ name }) => name))} will be switched off, as in your backup.
				</Text>
			)}
		</Card>
	);
}
