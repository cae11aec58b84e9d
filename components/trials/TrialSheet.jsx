import { addDays } from '@evenkeel/core/dates';
import { VERDICTS } from '@evenkeel/core/treatments/compare';
import { answersDuring, trialResult, turnOfTrial } from '@evenkeel/core/trials/result';
import { isCurrent, progressInWords } from '@evenkeel/core/trials/trials';
import TrialDays from '@/components/trials/TrialDays';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useDiaryRange } from '@/hooks/patterns/useDiaryRange';
import { useTrialPutAway, useTrials } from '@/hooks/trials/useTrials';
import { useToday } from '@/hooks/useClock';
import { longDay, monthAndDay } from '@/lib/format';
import { goBack } from '@/lib/goBack';

function Result({ diary, trial }) {
	const { verdict, sentences, caveats, kept } = trialResult(diary, trial);
	return (
		<>
			<Banner
				tone={verdict === 'easier' ? 'treatment' : 'primary'}
				label={progressInWords(trial)}
				title={VERDICTS[verdict]}
			/>
			<Card className="gap-2">
				{sentences.map((sentence) => (
					<Text key={sentence} variant="strong">
						{sentence}
					</Text>
				))}
				{[kept, ...caveats].filter(Boolean).map((sentence) => (
					<Text key={sentence} variant="muted">
						{sentence}
					</Text>
				))}
			</Card>
		</>
	);
}

function Trial({ trial }) {
	const { before, since } = turnOfTrial(trial);
	const diary = useDiaryRange({ from: before.from, to: since.to });
	const treatments = useRecords('treatments');
	const putAway = useTrialPutAway();
	const remove = useRemoval('trials', trial.isOver ? 'Break removed' : 'Break stopped');
	if (!diary || !treatments) return <Skeleton />;

	const closeAnd = (action) => () => {
		goBack();
		action();
	};
	return (
		<>
			{trial.isOver ? (
				<Result diary={{ ...diary, treatments }} trial={trial} />
			) : (
				<Banner
					title={progressInWords(trial)}
					detail={`Check in as usual. You will see what changed on ${longDay(addDays(trial.lastDate, 1))}.`}
				/>
			)}
			<TrialDays answers={answersDuring(diary, trial)} without={trial.without} />
			<Text variant="caption" className="py-2">
				The break is set against the six weeks before it. Two weeks can miss a small change, and symptoms also
				change by themselves.
			</Text>
			{trial.isOver && isCurrent(trial) && <Button onPress={closeAnd(() => putAway(trial))}>Done</Button>}
			<Button variant="danger" onPress={closeAnd(() => remove(trial.record))}>
				{trial.isOver ? 'Remove this break' : 'Stop this break'}
			</Button>
		</>
	);
}

export default function TrialSheet({ id }) {
	const trials = useTrials(useToday());
	const trial = trials?.find(({ record }) => record.id === id);
	const dates = trial && `${monthAndDay(trial.record.startDate)} to ${monthAndDay(trial.lastDate)}`;
	return (
		<Sheet title="Two weeks without" subtitle={dates} className="gap-2 pt-2">
			{!trials && <Skeleton />}
			{trial && <Trial trial={trial} />}
			{trials && !trial && (
				<EmptyState
					icon="link-2"
					title="This break is no longer here"
					message="You can start another from a pattern."
				/>
			)}
		</Sheet>
	);
}
