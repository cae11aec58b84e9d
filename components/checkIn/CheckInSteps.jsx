import { useEffect } from 'react';
import DraftNotice from '@/components/checkIn/DraftNotice';
import MoodStep from '@/components/checkIn/MoodStep';
import NoteField from '@/components/checkIn/NoteField';
import RepeatNotice from '@/components/checkIn/RepeatNotice';
import SleepStep from '@/components/checkIn/SleepStep';
import SymptomsStep from '@/components/checkIn/SymptomsStep';
import WrongClockNotice from '@/components/sync/WrongClockNotice';
import { DrawnLater } from '@/components/ui/drawn-later';
import { LeaveQuestion } from '@/components/ui/leave-question';
import { Failure } from '@/components/ui/notice';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { useCheckInForm } from '@/hooks/checkIn/useCheckInForm';
import { useClosing } from '@/hooks/useClosing';
import { useSteps } from '@/hooks/useSteps';
import { longDay } from '@/lib/format';
import { optionsOf } from '@/lib/options';
import { showToast } from '@/lib/toast';

const STEPS = optionsOf(['Sleep', 'Mood', 'Symptoms']);
const LAST_STEP = STEPS.length - 1;

// Of all that the form can hold, only the note can be refused.
const isAboutNote = (error) => error?.code === 'invalid';

export default function CheckInSteps({ start, isRepeat, onDiscard, onRestart }) {
	const { date, saved, draft } = start;
	const isEdit = Boolean(saved);
	const isFreshCopy = isRepeat && !draft?.isRepeat;
	const firstStep = isFreshCopy ? LAST_STEP : (draft?.step ?? 0);
	const { step, goToStep, scroller, scrollProps } = useSteps(firstStep);
	const { isClosing, close } = useClosing();
	const { form, questions, repeated, healthHours, hasChanges, save, isSlow, error, clearError } =
		useCheckInForm(start, {
			isRepeat,
			step,
			onSaved() {
				showToast('Check-in saved');
				close();
			},
			onFailure: (failure) => isAboutNote(failure) && step !== LAST_STEP && goToStep(LAST_STEP),
		});

	const showsNoteError = isAboutNote(error) && step === LAST_STEP;
	const revealNote = () => showsNoteError && scroller?.scrollToEnd({ animated: false });
	useEffect(() => {
		if (showsNoteError) scroller?.scrollToEnd({ animated: false });
	}, [showsNoteError, error, scroller]);

	// A new check-in saved early would answer "no" to symptoms that she was never shown.
	const canSave = !isSlow && (step === LAST_STEP || isEdit);
	const footer = (
		<>
			<Failure error={error} />
			<StepButtons
				step={step}
				count={STEPS.length}
				onStep={goToStep}
				finishLabel="Save"
				onFinish={save}
				busy={isSlow}
			/>
		</>
	);

	return (
		<Sheet
			title="Check-in"
			subtitle={longDay(date)}
			onSave={save}
			canSave={canSave}
			footer={footer}
			className="gap-4 pt-1"
			scrollProps={showsNoteError ? { ...scrollProps, onContentSizeChange: revealNote } : scrollProps}
		>
			<WrongClockNotice isBrief />
			{isEdit ? (
				<Segments asTabs label="Part of the check-in" options={STEPS} value={step} onChange={goToStep} />
			) : (
				<StepProgress step={step} count={STEPS.length} />
			)}
			{draft && !isFreshCopy && step === firstStep && <DraftNotice isEdit={isEdit} onRestart={onRestart} />}
			{step === 0 && <SleepStep form={form} start={start} healthHours={healthHours} />}
			{step === 1 && <MoodStep form={form} />}
			{step === LAST_STEP && (
				<>
					{repeated && <RepeatNotice form={form} repeated={repeated} healthHours={healthHours} />}
					<SymptomsStep form={form} date={date} saved={saved} questions={questions} />
					<DrawnLater>
						<NoteField form={form} onType={showsNoteError ? clearError : undefined} />
					</DrawnLater>
				</>
			)}
			{/* A new check-in waits as a draft. An edit left that way would look saved, so she is asked. */}
			{isEdit && <LeaveQuestion hasChanges={hasChanges && !isClosing} onDiscard={onDiscard} />}
		</Sheet>
	);
}
