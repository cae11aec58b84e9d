import { daysBetween } from '@evenkeel/core/dates';
import { capitalised, timeAgo } from '@evenkeel/core/words';
import BleedList from '@/components/bleeding/BleedList';
import ConcernCard from '@/components/bleeding/ConcernCard';
import LastPeriodField from '@/components/bleeding/LastPeriodField';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBleedingHistory } from '@/hooks/bleeding/useBleeding';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';

function LastPeriod({ bleeds }) {
	const today = useToday();
	const { lastBegan } = useBleedingWords();
	const start = bleeds.find(({ periodStart }) => periodStart)?.periodStart;
	if (!start) return null;
	return (
		<Card className="gap-1">
			<Text variant="label">{lastBegan}</Text>
			<Text variant="question">{capitalised(timeAgo(daysBetween(start, today)))}</Text>
		</Card>
	);
}

function History({ bleeds, concerns }) {
	const { lastPeriodDate } = useUser();
	const changeProfile = useProfileChange();
	const { flag, none } = useBleedingWords();
	if (!useHasWholeDiary()) return <DiaryOnItsWay />;
	return (
		<>
			{concerns.length > 0 && (
				<ConcernCard concerns={concerns}>
					{concerns[0].kind !== 'repeated_heavy' && (
						<Text variant="caption">
							If it was the planned bleed on cyclical hormone therapy, edit that day and mark it as expected.
						</Text>
					)}
				</ConcernCard>
			)}
			<LastPeriod bleeds={bleeds} />
			{bleeds.length > 0 ? (
				<BleedList bleeds={bleeds} />
			) : (
				<EmptyState
					icon="droplet"
					title={none}
					message={`If you have any, choose “${flag}” in a check-in and it will be kept here.`}
				/>
			)}
			<LastPeriodField
				label="Your last period, if it is not logged"
				value={lastPeriodDate}
				onChange={changeProfile}
			/>
		</>
	);
}

export default function PeriodsSheet() {
	const history = useBleedingHistory();
	const { title } = useBleedingWords();
	return <Sheet title={title}>{history ? <History {...history} /> : <Skeleton />}</Sheet>;
}
