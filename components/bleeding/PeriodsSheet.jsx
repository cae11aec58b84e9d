import { daysBetween } from '@evenkeel/core/dates';
import { capitalised, daysAgo } from '@evenkeel/core/words';
import BleedList from '@/components/bleeding/BleedList';
import ConcernCard from '@/components/bleeding/ConcernCard';
import LastPeriodField from '@/components/bleeding/LastPeriodField';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useBleedingHistory } from '@/hooks/bleeding/useBleeding';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

function LastPeriod({ bleeds }) {
	const today = useToday();
	const start = bleeds.find(({ periodStart }) => periodStart)?.periodStart;
	if (!start) {
		const message = 'Choose “Period or bleeding” in a check-in, at any stage, and it will be kept here.';
		return <EmptyState icon="droplet" title="No periods logged" message={message} />;
	}
	return (
		<Card className="gap-1">
			<Text variant="label">Your last period began</Text>
			<Text variant="question">{capitalised(daysAgo(daysBetween(start, today)))}</Text>
		</Card>
	);
}

function History({ bleeds, concerns }) {
	const { lastPeriodDate } = useUser();
	const changeProfile = useProfileChange();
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
			{bleeds.length > 0 && <BleedList bleeds={bleeds} />}
			<LastPeriodField
				label="Last period that you did not log"
				value={lastPeriodDate}
				onChange={changeProfile}
			/>
		</>
	);
}

export default function PeriodsSheet() {
	const history = useBleedingHistory();
	return <Sheet title="Periods and cycles">{history ? <History {...history} /> : <Skeleton />}</Sheet>;
}
