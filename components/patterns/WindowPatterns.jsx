import { leadingFinding } from '@evenkeel/core/patterns/findings';
import { CHECK_INS_NEEDED, isLonger } from '@evenkeel/core/patterns/rules';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import Headline from '@/components/patterns/Headline';
import PatternCard from '@/components/patterns/PatternCard';
import PeriodCard from '@/components/patterns/PeriodCard';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import TrialList from '@/components/trials/TrialList';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useCycleLinks } from '@/hooks/patterns/useCycleLinks';
import { useWindow } from '@/hooks/patterns/useWindow';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';

const GROUPS = [
	{ title: 'How much', kinds: ['amount'] },
	{ title: 'Around your cycle', kinds: ['cycle'], note: 'Last 12 months' },
	{
		title: 'What went together',
		kinds: ['co_occur', 'follows'],
		hint: 'Here a symptom counts when it was moderate or severe.',
	},
];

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

function Findings({ findings }) {
	return GROUPS.map(({ title, kinds, note, hint }) => {
		const inGroup = findings.filter(({ kind }) => kinds.includes(kind));
		return inGroup.length === 0 ? null : (
			<Section key={title} title={title} hint={hint} action={note && <Text variant="caption">{note}</Text>}>
				<List>
					{inGroup.map((finding) => (
						<PatternCard key={finding.id} finding={finding} />
					))}
				</List>
			</Section>
		);
	});
}

export default function WindowPatterns({ window }) {
	const period = useWindow(window);
	const cycles = useCycleLinks(isLonger(window));
	if (!useHasWholeDiary()) return <DiaryOnItsWay />;
	if (!period || !cycles) return <Skeleton />;

	const { checkInCount } = period;
	const hasEnough = checkInCount >= CHECK_INS_NEEDED[window];
	const findings = [...period.findings, ...cycles.links];
	const steady = leadingFinding(
		findings.filter(({ strength, topic }) => strength === 'steady' && topic !== 'habits'),
	);
	const line = !steady && hasEnough && period.headline;
	const lines = period.lines.filter((other) => other !== line);
	return (
		<>
			{(steady || line) && <Headline finding={steady} line={line} />}
			{!hasEnough && <MoreNeeded window={window} checkInCount={checkInCount} />}
			<Findings findings={findings.filter((finding) => finding !== steady)} />
			{findings.length > 0 && <Text variant="caption">A pattern shows what came together, not why.</Text>}
			{hasEnough && findings.length === 0 && (
				<Section title="What went together">
					<Card className="gap-1">
						<Text variant="strong">Nothing stood out this time</Text>
						<Text variant="muted">That is common. Evenkeel looks again after each check-in.</Text>
					</Card>
				</Section>
			)}
			<TrialList />
			{checkInCount > 1 && lines.length > 0 && (
				<PeriodCard window={window} checkInCount={checkInCount} lines={lines} />
			)}
		</>
	);
}
