import { VERDICTS } from '@evenkeel/core/treatments/compare';
import { listed } from '@evenkeel/core/words';
import { turnInWords, VERDICT_ICONS } from '@/components/treatments/treatmentWords';
import { ToneLabel } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDoseTotals } from '@/hooks/doses/useDoses';
import { useComparison } from '@/hooks/treatments/useComparison';

/** An earlier regimen against the one before it. */
export default function Comparison({ turn }) {
	const comparison = useComparison(turn);
	const totals = useDoseTotals(turn.since);
	if (!comparison || !totals) return <Skeleton cards={1} />;
	const { verdict, sentences, stillHard, caveats } = comparison;
	const ticked = totals
		.filter(({ due }) => due > 0)
		.map(({ treatment, taken, due }) => `${taken} of ${due} for ${treatment.name}`);
	const notes = ticked.length > 0 ? [`Doses ticked: ${listed(ticked)}.`, ...caveats] : caveats;
	return (
		<Card className="gap-1.5">
			<Text variant="label">{turnInWords(turn)}</Text>
			<ToneLabel icon={VERDICT_ICONS[verdict]} tone="treatment">
				{VERDICTS[verdict]}
			</ToneLabel>
			{[...sentences, stillHard].filter(Boolean).map((sentence) => (
				<Text key={sentence}>{sentence}</Text>
			))}
			{notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
		</Card>
	);
}
