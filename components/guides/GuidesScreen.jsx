import { GUIDES } from '@evenkeel/core/guides/catalogue';
import { RATING_DAYS } from '@evenkeel/core/guides/ratings';
import GuideRow from '@/components/guides/GuideRow';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useBestRatedGuides } from '@/hooks/guides/useBestRatedGuides';

const GROUPS = {
	'For right now': GUIDES.filter(({ isForNow }) => isForNow),
	'For a quiet moment': GUIDES.filter(({ isForNow }) => !isForNow),
};

function BestRated() {
	const best = useBestRatedGuides();
	if (!best) return null;
	if (best.length === 0)
		return (
			<Text variant="caption">
				Once you have rated a guide a few times, the ones that suit you will show here.
			</Text>
		);
	return (
		<Section title="You rated these best" hint={`From your ratings in the last ${RATING_DAYS} days.`}>
			<List>
				{best.map(({ guide, sentence }) => (
					<GuideRow key={guide.id} guide={guide} detail={sentence} />
				))}
			</List>
		</Section>
	);
}

export default function GuidesScreen() {
	return (
		<Screen>
			<Banner
				title="A few quiet minutes"
				detail="Read along, or close your eyes and listen. No voice starts unless you ask."
			/>
			{Object.entries(GROUPS).map(([title, guides]) => (
				<Section key={title} title={title}>
					<List>
						{guides.map((guide) => (
							<GuideRow key={guide.id} guide={guide} />
						))}
					</List>
				</Section>
			))}
			<BestRated />
		</Screen>
	);
}
