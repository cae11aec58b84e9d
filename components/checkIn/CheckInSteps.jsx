import WrongClockNotice from '@/components/sync/WrongClockNotice';
import { useEffect, useState } from 'react';
import DraftNotice from '@/components/checkIn/DraftNotice';
import MoodStep from '@/components/checkIn/MoodStep';
import RepeatNotice from '@/components/checkIn/RepeatNotice';
import SleepStep from '@/components/checkIn/SleepStep';
import SymptomsStep from '@/components/checkIn/SymptomsStep';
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

export default function CheckInSteps({ start, repeat, onDiscard, onRestart }) {
	const firstStep = repeat ? LAST_STEP : 0;
	const { step, goToStep, scrollProps } = useSteps(firstStep);
	const { isClosing, close } = useClosing();
	const { form, offered, healthHours, save, isSaving, error } = useCheckInForm(start, {
		repeat,
		onSaved() {
			showToast('Check-in saved');
			close();
		},
	});
	const [isEdit] = useState(Boolean(start.saved));
	const [hasChanges, setHasChanges] = useState(Boolean(start.draft));
	useEffect(
		() =>
			form.subscribe({ formState: { values: true }, callback: ({ name }) => name && setHasChanges(true) }),
		[form],
	);

	// Only the note can be refused, so that is where she is taken.
	const saveFromAnyStep = () =>
		save().then(() => form.getFieldState('note').invalid && step !== LAST_STEP && goToStep(LAST_STEP));
	// A new check-in saved early would answer "no" to symptoms that she was never shown.
	const canSave = !isSaving && (step === LAST_STEP || isEdit);
	const footer = (
		<>
			<Failure error={error} />
			<StepButtons
				step={step}
				count={STEPS.length}
				onStep={goToStep}
				finishLabel="Save"
				onFinish={save}
				busy={isSaving}
			/>
		</>
	);

	return (
		<Sheet
			title="Check-in"
			subtitle={longDay(start.date)}
			onSave={saveFromAnyStep}
			canSave={canSave}
			footer={footer}
			scrollProps={scrollProps}
		>
			<WrongClockNotice isBrief />
			{isEdit ? (
				<Segments asTabs label="Part of the check-in" options={STEPS} value={step} onChange={goToStep} />
			) : (
				<StepProgress step={step} count={STEPS.length} />
			)}
			{start.draft && step === firstStep && <DraftNotice isEdit={isEdit} onRestart={onRestart} />}
			{step === 0 && (
				<SleepStep form={form} date={start.date} dayBefore={start.dayBefore} healthHours={healthHours} />
			)}
			{step === 1 && <MoodStep form={form} />}
			{step === 2 && repeat && <RepeatNotice form={form} healthHours={healthHours} />}
			{step === 2 && <SymptomsStep form={form} offered={offered} />}
			{/* A new check-in waits as a draft. An edit left that way would look saved, so she is asked. */}
			<LeaveQuestion hasChanges={isEdit && hasChanges && !isClosing} onDiscard={onDiscard} />
		</Sheet>
	);
}
