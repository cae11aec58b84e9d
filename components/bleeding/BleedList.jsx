import { capitalised, counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { dayWithYear } from '@/lib/format';

const PER_PAGE = 12;

function describeBleed({ periodStart, loggedDays, heavyDates, isExpected }) {
	const parts = [
		loggedDays > 0 ? counted(loggedDays, 'day') : 'from memory',
		!periodStart && 'spotting only',
		heavyDates.length > 0 && `${heavyDates.length} heavy`,
		isExpected && 'expected',
	];
	return capitalised(parts.filter(Boolean).join(', '));
}

export default function BleedList({ bleeds }) {
	const [shownCount, setShownCount] = useState(PER_PAGE);
	const { gap } = useBleedingWords();
	return (
		<Field
			label="When each began"
			hint={bleeds.length > 1 && 'Each is counted from the first day of the one before.'}
		>
			<List>
				{bleeds.slice(0, shownCount).map((bleed) => {
					const date = bleed.periodStart ?? bleed.start;
					return (
						<ActionRow
							key={date}
							title={dayWithYear(date)}
							detail={describeBleed(bleed)}
							value={bleed.cycleLength && gap(bleed.cycleLength)}
							onPress={() => router.navigate(`/day/${date}`)}
						/>
					);
				})}
			</List>
			{bleeds.length > shownCount && (
				<Button variant="ghost" onPress={() => setShownCount(shownCount + PER_PAGE)}>
					Show earlier ones
				</Button>
			)}
		</Field>
	);
}
