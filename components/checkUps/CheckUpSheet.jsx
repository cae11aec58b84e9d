import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import CheckUpAdvice from '@/components/checkUps/CheckUpAdvice';
import CheckUpAnswers from '@/components/checkUps/CheckUpAnswers';
import { CHECK_UP_STEPS } from '@/components/checkUps/CheckUpSteps';
import { Button } from '@/components/ui/button';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { Failure } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { Text } from '@/components/ui/text';
import { useCheckUpForm } from '@/hooks/checkUps/useCheckUpForm';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';
import { useSteps } from '@/hooks/useSteps';
import { goBack } from '@/lib/goBack';

const FRAME = { title: 'Check-up', onClose: () => goBack('/more/check-ups') };
const STEP_COUNT = CHECK_UP_STEPS.length;

function CheckUp({ date, checkUps }) {
	const checkUp = checkUps.find((each) => each.date === date);
	const { form, save, isSaving, isSaved, error } = useCheckUpForm(date, checkUp);
	const { isDirty, errors } = useFormState({ control: form.control });
	const { step, goToStep, scrollProps } = useSteps(0);

	if (isSaved && checkUp)
		return (
			<Sheet
				key="saved"
				{...FRAME}
				scrollProps={{ tabIndex: 0 }}
				footer={<Button onPress={FRAME.onClose}>Done</Button>}
			>
				<Text variant="question" aria-live="polite">
					Your check-up is saved
				</Text>
				<CheckUpAdvice checkUp={checkUp} />
				<CheckUpAnswers checkUp={checkUp} previous={checkUps.findLast((each) => each.date < date)} />
			</Sheet>
		);

	const Step = CHECK_UP_STEPS[step];
	const footer = (
		<>
			<Failure error={error} />
			{errors.intimate && <Text variant="error">{errors.intimate.message}</Text>}
			<StepButtons
				step={step}
				count={STEP_COUNT}
				onStep={goToStep}
				finishLabel="Save"
				onFinish={save}
				busy={isSaving}
			/>
		</>
	);
	return (
		<Sheet {...FRAME} footer={footer} scrollProps={scrollProps} className="gap-4 pt-2">
			<StepProgress step={step} count={STEP_COUNT} />
			<Step control={form.control} />
			<LeaveQuestion hasChanges={isDirty} />
		</Sheet>
	);
}

export default function CheckUpSheet() {
	// It keeps its date past midnight.
	const [date] = useState(useToday());
	const checkUps = useRecords('checkUps', { last: 2 });
	if (checkUps) return <CheckUp date={date} checkUps={checkUps} />;
	return (
		<Sheet {...FRAME}>
			<Skeleton />
		</Sheet>
	);
}
