import { columnInWords } from '@/lib/columnWords';
import { symptomRows, timelineRange, treatmentRows } from '@evenkeel/core/treatments/timeline';
import { listed } from '@evenkeel/core/words';
import { useState } from 'react';
import { Timeline } from '@/components/ui/chart/timeline';
import { View } from '@/components/ui/elements';
import { Segments } from '@/components/ui/segments';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { monthAndDay } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

const chartRow = (row) => ({
	label: row.label,
	tone: subjectOf(row.id).tone,
	max: row.max,
	height: 64,
	columns: row.columns.map((column) => ({
		...column,
		label: row.isCount ? columnInWords(column, row) : undefined,
	})),
});

/** Her treatments above one of her symptoms, on one time axis. */
export default function TreatmentTimeline({ treatments, changedOn, today }) {
	const range = timelineRange(changedOn, today);
	const diary = useDiaryRange(range);
	const [chosenId, setChosenId] = useState();
	if (!diary) return <Skeleton cards={1} />;

	const taken = treatmentRows(treatments, range);
	const choices = symptomRows(diary, range);
	const felt = choices.find(({ id }) => id === chosenId) ?? choices[0];
	const summary = [
		`From ${monthAndDay(range.from)} to now: ${listed(taken.map(({ label }) => label)) || 'no treatment'}.`,
		felt && `${felt.label}: ${felt.columns.map((column) => columnInWords(column, felt)).join(', ')}.`,
	];
	return (
		<View className="gap-2 px-4 pb-4 pt-2">
			<Timeline
				{...range}
				summary={summary.filter(Boolean).join(' ')}
				rows={felt ? [...taken, chartRow(felt)] : taken}
				turn={changedOn > range.from ? { date: changedOn, label: monthAndDay(changedOn) } : undefined}
				ticks={[
					{ date: range.from, label: monthAndDay(range.from) },
					{ date: today, label: 'Now' },
				]}
			/>
			{!felt && <Text variant="caption">As you check in, your symptoms will show here, week by week.</Text>}
			{choices.length > 1 && (
				<Segments
					label="Shown under your treatments"
					options={choices.map(({ id, name }) => ({ value: id, label: name }))}
					value={felt.id}
					onChange={setChosenId}
				/>
			)}
		</View>
	);
}
