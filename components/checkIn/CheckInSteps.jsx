import { counted } from '@evenkeel/core/words';
import MoodStep from '@/components/checkIn/MoodStep';
import RepeatNotice from '@/components/checkIn/RepeatNotice';
import SleepStep from '@/components/checkIn/SleepStep';
import SymptomsStep from '@/components/checkIn/SymptomsStep';
import { Failure, Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepProgress } from '@/components/ui/step-progress';
import { useCheckInForm } from '@/hooks/checkIn/useCheckInForm';
import { useSteps } from '@/hooks/useSteps';
import { longDay } from '@/lib/format';
import { goBack } from '@/lib/goBack';
import { showToast } from '@/lib/toast';

const STEP_COUNT = 3;
const LAST_STEP = STEP_COUNT - 1;

function onSaved() {
	showToast('Check-in saved');
	goBack();
}

export default function CheckInSteps({ start, repeat }) {
	const { step, goToStep, scrollProps } = useSteps(repeat ? LAST_STEP : 0);
	const { form, offered, healthHours, save, isSaving, error } = useCheckInForm(start, { repeat, onSaved });
	// A new check-in saved early would answer "no" to symptoms that she was never shown.
	const canSave = !isSaving && (step === LAST_STEP || Boolean(start.saved));
	const footer = (
		<>
			<Failure error={error} />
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
		<Sheet
			title="Check-in"
			subtitle={longDay(start.date)}
			onSave={save}
			canSave={canSave}
			footer={footer}
			scrollProps={scrollProps}
		>
			<StepProgress step={step} count={STEP_COUNT} />
			{step === 0 && (
				<SleepStep form={form} date={start.date} dayBefore={start.dayBefore} healthHours={healthHours} />
			)}
			{step === 1 && <MoodStep form={form} />}
			{step === 2 && repeat && <RepeatNotice form={form} />}
			{step === 2 && repeat && healthHours !== null && (
				<Notice icon="moon" message={`${counted(healthHours, 'hour')} asleep, from your health data.`} />
			)}
			{step === 2 && <SymptomsStep form={form} offered={offered} />}
		</Sheet>
	);
}
