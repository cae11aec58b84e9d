import { addDays } from '@evenkeel/core/dates';
import { placeInCourse } from '@evenkeel/core/treatments/doseWords';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';
import { dosesDue, nextDueOn, weekdayOf } from '@evenkeel/core/treatments/schedules';
import { counted } from '@evenkeel/core/words';
import { Card } from '@/components/ui/card';
import { PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useFirstDayOfWeek } from '@/hooks/diary/useUser';
import { cn } from '@/lib/cn';
import { monthAndDay, dayOfMonth, shortDay, weekdayName } from '@/lib/format';

const DAYS = 28;
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

function Day({ date, isDue }) {
	return (
		<View
			className={cn('h-8 w-8 items-center justify-center rounded-full', isDue ? 'bg-treatment' : 'bg-card')}
		>
			<PinnedText className={isDue && 'font-strong text-primary-foreground'}>{dayOfMonth(date)}</PinnedText>
		</View>
	);
}

/** What the weeks hold, and what they cannot show: her place in a pack, or a dose that falls after them. */
function summaryOf(treatment, doses, to) {
	const [first] = doses;
	const place = first && medicineOf(treatment).combinedDays && placeInCourse({ treatment, ...first });
	const next = doses.length <= 1 && nextDueOn(treatment, addDays(to, 1));
	return [
		first
			? `${counted(doses.length, 'dose')}, ${doses.length > 1 ? 'from' : 'on'} ${shortDay(first.date)}.`
			: 'Nothing is due.',
		place && `That is ${place} in your pack.`,
		next && `The next is on ${shortDay(next)}.`,
		'Please check this against your prescription.',
	]
		.filter(Boolean)
		.join(' ');
}

/** Four weeks of a treatment's doses, so that she can hold them against her prescription before she saves. */
export default function SchedulePreview({ treatment, from }) {
	const firstDay = useFirstDayOfWeek();
	const to = addDays(from, DAYS - 1);
	const doses = dosesDue(treatment, { from, to });
	const dates = new Set(doses.map(({ date }) => date));
	const blanks = (weekdayOf(from) - firstDay + 7) % 7;
	const weeks = Array.from({ length: Math.ceil((blanks + DAYS) / 7) }, (_, week) =>
		COLUMNS.map((column) => addDays(from, week * 7 + column - blanks)),
	);
	return (
		<Card>
			<View>
				<Text variant="strong">The next four weeks</Text>
				<Text variant="caption">{summaryOf(treatment, doses, to)}</Text>
			</View>
			<View
				accessible
				role="img"
				aria-label={`Due on ${[...dates].map(monthAndDay).join(', ') || 'no day'}`}
				className="gap-1"
			>
				<View className="flex-row">
					{COLUMNS.map((column) => (
						<PinnedText key={column} className="flex-1 text-center text-[13px]">
							{weekdayName(firstDay + column)}
						</PinnedText>
					))}
				</View>
				{weeks.map((week) => (
					<View key={week[0]} className="flex-row">
						{week.map((date) => (
							<View key={date} className="flex-1 items-center">
								{date >= from && date <= to && <Day date={date} isDue={dates.has(date)} />}
							</View>
						))}
					</View>
				))}
			</View>
		</Card>
	);
}
