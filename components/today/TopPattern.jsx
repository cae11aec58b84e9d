import { leadingPattern } from '@evenkeel/core/patterns/headsUp';
import { router } from 'expo-router';
import PatternCard from '@/components/patterns/PatternCard';
import { ActionRow, Row } from '@/components/ui/list';
import { useIsNewDiary } from '@/hooks/patterns/useIsNewDiary';
import { useOutlook } from '@/hooks/patterns/useOutlook';
import { useWindow } from '@/hooks/patterns/useWindow';

const CHECK_INS_TO_DESCRIBE = 3;

/** Most weeks hold no pattern, so one true sentence about the week stands in. */
function WeekSentence() {
	const week = useWindow(7);
	if (!week) return null;
	const line =
		week.checkInCount >= CHECK_INS_TO_DESCRIBE &&
		(week.lines.find(({ topic }) => topic === 'easier') ?? week.lines[0]);
	return (
		<ActionRow
			title={line ? line.text : 'A few check-ins this week will bring your patterns back.'}
			onPress={() => router.navigate('/patterns')}
		/>
	);
}

export default function TopPattern() {
	const isNewDiary = useIsNewDiary();
	const outlook = useOutlook();
	if (isNewDiary === undefined || !outlook) return null;
	if (isNewDiary) return <Row icon="link-2" title="Log a few days and patterns will appear" />;
	const pattern = leadingPattern(outlook.patterns);
	return pattern ? <PatternCard pattern={pattern} namesWindow={pattern.window > 7} /> : <WeekSentence />;
}
