import { VERDICTS } from '@evenkeel/core/treatments/compare';
import TreatmentTimeline from '@/components/treatments/TreatmentTimeline';
import { turnInWords, VERDICT_ICONS } from '@/components/treatments/treatmentWords';
import { View } from '@/components/ui/elements';
import { List } from '@/components/ui/list';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useComparison } from '@/hooks/treatments/useComparison';

/** How her present regimen compares with the one before: the main thing, the timeline, and then the rest. */
export default function Outcome({ turn, treatments, today }) {
	const comparison = useComparison(turn);
	if (!comparison) return <Skeleton cards={2} />;
	const { verdict, sentences, stillHard, caveats } = comparison;
	const finding = !['too_few', 'too_early'].includes(verdict) && sentences[0];
	const rest = [...sentences, stillHard].filter((sentence) => sentence && sentence !== finding);
	return (
		<View className="overflow-hidden rounded-xl bg-card">
			<Banner
				tone="treatment"
				className="rounded-none"
				icon={VERDICT_ICONS[verdict]}
				label={finding ? VERDICTS[verdict] : 'Before and since'}
				title={finding || VERDICTS[verdict]}
				detail={turnInWords(turn)}
			/>
			<List>
				<TreatmentTimeline treatments={treatments} changedOn={turn.date} today={today} />
				{rest.length + caveats.length > 0 && (
					<View className="gap-1.5 p-4">
						{rest.map((sentence) => (
							<Text key={sentence}>{sentence}</Text>
						))}
						{caveats.length > 0 && <Text variant="caption">{caveats.join(' ')}</Text>}
					</View>
				)}
			</List>
		</View>
	);
}
