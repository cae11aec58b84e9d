import { counted } from '@evenkeel/core/words';
import { subjectToneOf } from '@/components/patterns/findingTone';
import { Bars } from '@/components/ui/chart/bars';
import { Strip } from '@/components/ui/chart/strip';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { monthAndDay } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

const STRIP_DAYS = 21;

/** The days with A against the others, and then her latest weeks day by day. */
export default function EvidencePicture({ finding, a, b, label, outcomeName, sides, days }) {
	const tone = subjectToneOf(finding);
	const { icon } = subjectOf(!a.isFelt && a.name ? 'trigger' : a.id);
	const isAmount = finding.kind === 'amount';
	const areMeans = isAmount && b.kind !== 'symptom';
	const bars = sides.map(({ days: count, amount, figure }, side) => ({
		...(side === 0 ? { label, tone, icon } : { label: 'Other days', tone: 'other' }),
		detail: areMeans ? counted(count, 'day') : undefined,
		value: amount,
		valueLabel: figure,
	}));
	const latest = days.slice(0, days.findLastIndex(({ amount }) => amount !== null) + 1).slice(-STRIP_DAYS);
	const [from, to] = [latest[0], latest.at(-1)].map(({ outcomeDate }) => monthAndDay(outcomeDate));
	const marked = counted(latest.filter(({ hasA }) => hasA).length, 'day');

	return (
		<View className="gap-3 p-4">
			<Text variant="label">{areMeans ? `${outcomeName}, on average` : outcomeName}</Text>
			<Bars
				summary={`${outcomeName}. ${bars.map((bar) => `${bar.label}: ${bar.valueLabel}.`).join(' ')}`}
				bars={bars}
				max={areMeans ? undefined : 1}
			/>
			<View className="h-px bg-muted" />
			<Strip
				summary={`${outcomeName}, day by day from ${from} to ${to}. ${label}: ${marked}.`}
				title="Day by day"
				columns={latest.map(({ amount, hasA }) => ({
					value: amount,
					tone: hasA ? tone : 'other',
					isMarked: hasA,
				}))}
				max={isAmount && !areMeans ? 3 : undefined}
				height={isAmount ? 56 : 28}
				mark={{ icon, label, tone }}
				startLabel={from}
				endLabel={to}
			/>
		</View>
	);
}
