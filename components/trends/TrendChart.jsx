import { optionsOf } from '@/lib/options';
import { bleedsIn } from '@evenkeel/core/bleeding/bleeds';
import { MOODS, SEVERITIES, SLEEP_QUALITIES } from '@evenkeel/core/diary/vocabulary';
import { toHalves } from '@evenkeel/core/patterns/periodInWords';
import { treatmentRows } from '@evenkeel/core/treatments/timeline';
import { counted, listed } from '@evenkeel/core/words';
import { Card } from '@/components/ui/card';
import { Timeline } from '@/components/ui/chart/timeline';
import { Text } from '@/components/ui/text';
import { columnInWords } from '@/lib/columnWords';
import { monthAndDay, monthAndYear } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

const SCALES = {
	symptom: { suffix: ', how strong', max: 3 },
	rating: { suffix: ', how good', max: 5 },
	hours: { suffix: '' },
	wakings: { suffix: ' a night' },
	episodes: { suffix: ' a day' },
};

const ratingWords = (id) => (id === 'mood' ? MOODS : SLEEP_QUALITIES);

/** Three words up the side of a scale. Counts and hours carry their own figures. */
function levelsOf({ id, kind }) {
	if (kind === 'symptom') return optionsOf(SEVERITIES);
	return kind === 'rating' ? optionsOf(ratingWords(id)).filter(({ value }) => value % 2 === 1) : undefined;
}

function valueInWords(value, { id, kind }) {
	if (value !== null && kind === 'hours') return String(toHalves(value));
	if (value !== null && kind === 'rating') return ratingWords(id)[Math.round(value)].toLowerCase();
	return columnInWords({ value }, { isCount: kind !== 'symptom' });
}

function rowOf({ subject, unit, columns }, height) {
	const { suffix, max } = SCALES[subject.kind];
	const words = columns.map(({ value }) => valueInWords(value, subject));
	const label = `${subject.name}${suffix}, by ${unit}`;
	return {
		spoken: `${label}: ${words.join(', ')}.`,
		row: {
			label,
			tone: subjectOf(subject.id).tone,
			max,
			levels: levelsOf(subject),
			height,
			columns: columns.map((column, index) => ({ ...column, label: max ? undefined : words[index] })),
		},
	};
}

/** One or two trends above her treatments and her bleeding, on one time axis. */
export default function TrendChart({ trends, diary, range }) {
	const [{ unit, columns }] = trends;
	const felt = trends.map((trend) => rowOf(trend, trends.length > 1 ? 72 : 128));
	const taken = treatmentRows(diary.treatments, range);
	const bleeds = bleedsIn(diary)
		.filter(({ end }) => end >= range.from)
		.map(({ start, end }) => ({ from: start, to: end }));

	const writeDate = unit === 'week' ? monthAndDay : monthAndYear;
	const tickAt = ({ from }) => ({ date: from, label: writeDate(from) });
	const summary = [
		`From ${writeDate(range.from)} to now.`,
		...felt.map(({ spoken }) => spoken),
		taken.length > 0 && `Treatments: ${listed(taken.map(({ label }) => label))}.`,
		bleeds.length > 0 && `Bleeding ${counted(bleeds.length, 'time')}.`,
	];
	return (
		<Card className="gap-2 pt-3">
			<Timeline
				{...range}
				summary={summary.filter(Boolean).join(' ')}
				rows={[
					...felt.map(({ row }) => row),
					...taken,
					...(bleeds.length > 0 ? [{ label: 'Bleeding', tone: 'period', bands: bleeds }] : []),
				]}
				ticks={[
					tickAt(range),
					{ date: range.to, label: 'Now' },
					tickAt(columns[Math.floor(columns.length / 2)]),
				]}
			/>
			<Text variant="caption">Each bar is an average of the days that you recorded. A gap has none.</Text>
		</Card>
	);
}
