import { CHECK_INS_NEEDED } from '@evenkeel/core/patterns/rules';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import PatternCard from '@/components/patterns/PatternCard';
import PeriodCard from '@/components/patterns/PeriodCard';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useWindow } from '@/hooks/patterns/useWindow';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';

function MoreNeeded({ window, checkInCount }) {
	const today = useToday();
	const isTodayLogged = Boolean(useCheckIn(today));
	const needed = CHECK_INS_NEEDED[window];
	return (
		<EmptyState
			icon="link-2"
			title={`${counted(needed - checkInCount, checkInCount > 0 ? 'more check-in' : 'check-in')} to go`}
			message={`Patterns need ${needed} check-ins in the last ${window} days. You have ${checkInCount || 'none'} so far.`}
		>
			<Button
				variant={isTodayLogged ? 'secondary' : 'primary'}
				onPress={() => router.navigate(isTodayLogged ? '/calendar' : `/check-in/${today}`)}
			>
				{isTodayLogged ? 'Add an earlier day' : 'Check in for today'}
			</Button>
		</EmptyState>
	);
}

function Patterns({ patterns }) {
	const hasAny = patterns.length > 0;
	return (
		<Field label="What went together" hint={hasAny && 'A pattern shows what came together, not why.'}>
			{patterns.map((pattern) => (
				<PatternCard key={pattern.id} pattern={pattern} />
			))}
			{!hasAny && (
				<Card className="gap-1">
					<Text variant="strong">Nothing stood out this time</Text>
					<Text variant="muted">That is common. Evenkeel looks again after each check-in.</Text>
				</Card>
			)}
		</Field>
	);
}

export default function WindowPatterns({ window }) {
	const period = useWindow(window);
	if (!useHasWholeDiary()) return <DiaryOnItsWay />;
	if (!period) return <Skeleton />;
	const { checkInCount, lines, patterns } = period;
	return (
		<>
			{checkInCount > 1 && lines.length > 0 && <PeriodCard window={window} {...period} />}
			{checkInCount < CHECK_INS_NEEDED[window] ? (
				<MoreNeeded window={window} checkInCount={checkInCount} />
			) : (
				<Patterns patterns={patterns} />
			)}
		</>
	);
}
