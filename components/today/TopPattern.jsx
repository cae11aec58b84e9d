import { router } from 'expo-router';
import PatternCard from '@/components/patterns/PatternCard';
import { ActionRow, List, Row } from '@/components/ui/list';
import { useIsNewDiary } from '@/hooks/patterns/useIsNewDiary';
import { useOutlook } from '@/hooks/patterns/useOutlook';
import { useWindow } from '@/hooks/patterns/useWindow';

/** Most weeks hold no pattern, so one true sentence about the week stands in. */
function ThisWeek() {
	const week = useWindow(7);
	if (!week) return null;
	const line =
		week.checkInCount >= 3 && (week.lines.find(({ topic }) => topic === 'easier') ?? week.lines[0]);
	return (
		<List>
			<ActionRow
				title={line ? line.text : 'A few check-ins this week will bring your patterns back.'}
				detail="Your last 7 days"
				onPress={() => router.navigate('/patterns')}
			/>
		</List>
	);
}

export default function TopPattern() {
	const isNewDiary = useIsNewDiary();
	const outlook = useOutlook();
	if (isNewDiary === undefined || !outlook) return null;
	if (isNewDiary) {
		return (
			<List>
				<Row icon="link-2" title="Log a few days and patterns will appear" />
			</List>
		);
	}
	return outlook.patterns.length > 0 ? (
		<PatternCard pattern={outlook.patterns[0]} namesWindow />
	) : (
		<ThisWeek />
	);
}
