import { rangeEnding } from '@evenkeel/core/dates';
import { figuresFor } from '@evenkeel/core/patterns/figures';
import { weekInBrief } from '@evenkeel/core/trends/subjects';
import { router } from 'expo-router';
import { HubTile } from '@/components/ui/tile';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useSubjects } from '@/hooks/trends/useSubjects';
import { useToday } from '@/hooks/useClock';

export default function TrendsTile() {
	const { leading } = useSubjects();
	const week = rangeEnding(useToday(), 7);
	const diary = useDiaryRange(week);
	return (
		<HubTile
			title="Trends"
			status={leading.name}
			detail={(diary && weekInBrief(figuresFor(diary, week), leading)) ?? 'Over time'}
			tone="mood"
			art="buoys"
			onPress={() => router.navigate('/trends')}
		/>
	);
}
