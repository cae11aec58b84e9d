import { countsInWords } from '@evenkeel/core/patterns/sentences';
import { router } from 'expo-router';
import StrengthLabel from '@/components/patterns/StrengthLabel';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePatternDays } from '@/hooks/patterns/usePatternDays';
import { shortDay } from '@/lib/format';

const HOW_SURE = {
	early: 'This could still be chance. More days will show whether it holds.',
	steady:
		'This happened too often for chance to be a likely reason. It does not show that one led to the other.',
};

function Days({ title, days }) {
	if (days.length === 0) return null;
	return (
		<Field label={title}>
			<List>
				{days.map(({ date, outcomeDate }) => (
					<ActionRow
						key={date}
						title={date === outcomeDate ? shortDay(date) : `${shortDay(date)} into ${shortDay(outcomeDate)}`}
						onPress={() => router.navigate(`/day/${outcomeDate}`)}
					/>
				))}
			</List>
		</Field>
	);
}

function Evidence({ pattern, seen, missed, otherwise }) {
	return (
		<>
			<Card className="gap-2">
				<StrengthLabel strength={pattern.strength} />
				<Text variant="question">{pattern.sentence}</Text>
				<Text>
					{countsInWords({ ...pattern, comparison: null })}. {otherwise}
				</Text>
				<Text variant="muted">{HOW_SURE[pattern.strength]}</Text>
			</Card>
			<Days {...seen} />
			<Days {...missed} />
			<Text variant="caption">
				A symptom counts when it was moderate or severe. Anything that was not recorded is left out.
			</Text>
		</>
	);
}

export default function PatternSheet({ window, reference }) {
	const evidence = usePatternDays(window, reference);
	return (
		<Sheet title="The days behind it" subtitle={`Your last ${window} days`}>
			{evidence === undefined && <Skeleton />}
			{evidence === null && (
				<EmptyState
					icon="link-2"
					title="This pattern no longer shows"
					message="Patterns follow your diary as it changes. The Patterns tab has your latest."
				/>
			)}
			{evidence && <Evidence {...evidence} />}
		</Sheet>
	);
}
