import { trendOf } from '@evenkeel/core/trends/trendOf';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import TrendChart from '@/components/trends/TrendChart';
import { EmptyState } from '@/components/ui/empty-state';
import { PromptCard } from '@/components/ui/prompt-card';
import { Skeleton } from '@/components/ui/skeleton';
import { Banner } from '@/components/ui/tile';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useTrendDiary } from '@/hooks/trends/useTrendDiary';
import { dayWithYear, monthAndDay } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

const UNRECORDED = 'Not recorded in this time';

export default function PeriodTrends({ period, first, second }) {
	const loaded = useTrendDiary(period);
	const hasWholeDiary = useHasWholeDiary();
	if (!hasWholeDiary) return <DiaryOnItsWay />;
	if (!loaded) return <Skeleton cards={2} />;

	const { diary, range } = loaded;
	const writeDate = period === 'months' ? monthAndDay : dayWithYear;
	const main = trendOf(diary, first, range, writeDate);
	const beside = second && trendOf(diary, second, range, writeDate);
	const drawn = [main, beside].filter((trend) => trend?.sentence);
	return (
		<>
			{main.sentence ? (
				<Banner tone={subjectOf(first.id).tone} title={main.sentence} detail={main.change} />
			) : (
				<EmptyState
					icon="bar-chart-2"
					title={UNRECORDED}
					message="It will show here as you log it. You can also choose something else above."
				/>
			)}
			{beside && (
				<PromptCard
					{...subjectOf(second.id)}
					title={beside.sentence ?? second.name}
					message={beside.change ?? UNRECORDED}
				/>
			)}
			{drawn.length > 0 && <TrendChart trends={drawn} diary={diary} range={range} />}
		</>
	);
}
