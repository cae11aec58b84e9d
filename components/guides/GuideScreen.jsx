import { guideWithId } from '@evenkeel/core/guides/catalogue';
import { Redirect, useLocalSearchParams } from 'expo-router';
import GuideFrame from '@/components/guides/GuideFrame';
import NotDownloaded from '@/components/guides/NotDownloaded';
import Player from '@/components/guides/Player';
import { View } from '@/components/ui/elements';
import { Skeleton } from '@/components/ui/skeleton';
import { useGuide } from '@/hooks/guides/useGuide';
import { useContent } from '@/hooks/useContent';

function LoadedGuide({ guide, script }) {
	const player = useGuide(guide.id, script);
	return <Player guide={guide} {...player} />;
}

export default function GuideScreen() {
	const guide = guideWithId(useLocalSearchParams().id);
	const content = useContent('guides');
	if (!guide) return <Redirect href="/more/guides" />;
	if (guide.id === 'cooldown') return <Redirect href="/cooldown" />;
	return (
		<GuideFrame title={guide.title} exitLabel="Exit guide">
			{content.data && <LoadedGuide key={guide.id} guide={guide} script={content.data[guide.id]} />}
			{content.isPending && (
				<View className="p-5">
					<Skeleton cards={1} />
				</View>
			)}
			{content.isError && <NotDownloaded content={content} />}
		</GuideFrame>
	);
}
