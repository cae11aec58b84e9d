import { counted } from '@evenkeel/core/words';
import { Card } from '@/components/ui/card';
import { PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

function Day({ number, answer }) {
	const surface = answer === null ? 'border border-dashed border-input' : answer ? 'bg-muted' : 'bg-primary';
	return (
		<View className="w-[14.28%] items-center py-1">
			<View className={cn('h-8 w-8 items-center justify-center rounded-full', surface)}>
				{answer === false ? (
					<Icon name="check" size={16} color="primary-foreground" />
				) : (
					<PinnedText className={answer && 'text-foreground'}>{number}</PinnedText>
				)}
			</View>
		</View>
	);
}

/** A trial's 14 days, with a tick on each that she logged without its flag. */
export default function TrialDays({ answers, without }) {
	const recorded = answers.filter((answer) => answer !== null);
	const kept = recorded.filter((answer) => !answer).length;
	return (
		<Card className="gap-2">
			<View aria-hidden className="flex-row flex-wrap">
				{answers.map((answer, day) => (
					<Day key={day} number={day + 1} answer={answer} />
				))}
			</View>
			<Text variant="muted">
				{recorded.length > 0
					? `You went without ${without} on ${kept} of ${counted(recorded.length, 'recorded day')}.`
					: 'Each check-in fills in its day.'}
			</Text>
		</Card>
	);
}
