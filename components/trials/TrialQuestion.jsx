import { flagChange, flagOn } from '@evenkeel/core/diary/flags';
import { progressInWords } from '@evenkeel/core/trials/trials';
import { Card } from '@/components/ui/card';
import { ChipChoice } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { useTrials } from '@/hooks/trials/useTrials';

const ANSWERS = [
	{ value: false, label: 'I went without' },
	{ value: true, label: 'Not this time' },
];

/** Follows a trial in the check-in of one of its days. It is the flag's own answer: `onChange` gets the fields to set. */
export default function TrialQuestion({ date, checkIn, onChange }) {
	const trial = useTrials(date)?.find(({ day, isOver }) => day >= 1 && !isOver);
	if (!trial) return null;
	const { flagId } = trial.record;
	const answer = flagOn(checkIn, flagId);
	return (
		<Card className="gap-2">
			<Text variant="strong">{progressInWords(trial)}</Text>
			<ChipChoice
				label={progressInWords(trial)}
				options={ANSWERS}
				value={answer}
				onChange={(chosen) => onChange(flagChange(checkIn, flagId, chosen))}
			/>
			{answer && <Text variant="caption">That is fine. Your break carries on.</Text>}
		</Card>
	);
}
