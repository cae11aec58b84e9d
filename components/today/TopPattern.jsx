import { rememberedPeriods } from '@evenkeel/core/bleeding/bleedingDays';
import { rangeEnding } from '@evenkeel/core/dates';
import { leadingFinding } from '@evenkeel/core/patterns/findings';
import { progestogenCourses } from '@evenkeel/core/treatments/hormones';
import { router } from 'expo-router';
import PatternCard from '@/components/patterns/PatternCard';
import { ActionRow, Row } from '@/components/ui/list';
import { useRecords } from '@/hooks/diary/useRecords';
import { useHasPlus, useUser } from '@/hooks/diary/useUser';
import { useCycleLinks } from '@/hooks/patterns/useCycleLinks';
import { useIsNewDiary } from '@/hooks/patterns/useIsNewDiary';
import { useOutlook } from '@/hooks/patterns/useOutlook';
import { useWindow } from '@/hooks/patterns/useWindow';
import { useToday } from '@/hooks/useClock';

const CHECK_INS_TO_DESCRIBE = 3;
const CYCLING_DAYS = 90;

/** Most weeks hold no pattern, so one true sentence about the week stands in. */
function WeekSentence() {
	const week = useWindow(7);
	if (!week) return null;
	const line = week.checkInCount >= CHECK_INS_TO_DESCRIBE && week.headline;
	return (
		<ActionRow
			title={line ? line.text : 'A few check-ins this week will bring your patterns back.'}
			onPress={() => router.navigate('/patterns')}
		/>
	);
}

/** Cycle links take a year of check-ins, so Today reads it last, and only while she has a cycle. */
function useSteadyCycleLinks(outlook) {
	const today = useToday();
	const mayLead = useHasPlus() && Boolean(outlook);
	const lately = rangeEnding(today, mayLead ? CYCLING_DAYS : 1);
	const checkIns = useRecords('checkIns', lately);
	const remembered = rememberedPeriods(useUser());
	const treatments = useRecords('treatments') ?? [];
	const hasCycle =
		checkIns?.some(({ period }) => period) ||
		remembered.at(-1) >= lately.from ||
		progestogenCourses(treatments, lately).length > 0;
	return useCycleLinks(mayLead && hasCycle)?.links.filter(({ strength }) => strength === 'steady') ?? [];
}

export default function TopPattern() {
	const isNewDiary = useIsNewDiary();
	const outlook = useOutlook();
	const cycleLinks = useSteadyCycleLinks(outlook);
	if (isNewDiary === undefined || !outlook) return null;
	if (isNewDiary) return <Row icon="link-2" title="Log a few days and patterns will appear" />;
	const finding = leadingFinding([...outlook.findings, ...cycleLinks]);
	return finding ? <PatternCard finding={finding} namesWindow={finding.window > 7} /> : <WeekSentence />;
}
