import { lessonSources } from '@evenkeel/core/course/sources';
import { guideWithId } from '@evenkeel/core/guides/catalogue';
import GuideRow from '@/components/guides/GuideRow';
import SourceLinks from '@/components/library/SourceLinks';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';

export default function LessonEnd({ words: { takeaway, toTry, guide, sources }, tone }) {
	return (
		<>
			<Banner tone={tone} title={takeaway} />
			<Section title="If you would like to try it">
				<Text variant="lead">{toTry}</Text>
				{guide && (
					<List>
						<GuideRow guide={guideWithId(guide)} />
					</List>
				)}
			</Section>
			<SourceLinks sources={lessonSources(sources)} />
			<Text variant="caption">Self-help based on CBT. No clinician has reviewed it.</Text>
		</>
	);
}
