import { reviewChange } from '@evenkeel/core/appointments/appointments';
import { addDays, addMonths, localDate } from '@evenkeel/core/dates';
import { asTyped } from '@evenkeel/core/english';
import { nextReview } from '@evenkeel/core/treatments/checks';
import { useController } from 'react-hook-form';
import TreatmentRows from '@/components/treatments/TreatmentRows';
import { ChipChoice, ChipToggles } from '@/components/ui/chip';
import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { FormInput } from '@/components/ui/input';
import { Section } from '@/components/ui/section';
import { useAgreedForm } from '@/hooks/appointments/useAppointmentForms';
import { useOpenQuestions } from '@/hooks/appointments/useAppointments';
import { useUser } from '@/hooks/diary/useUser';
import { useTreatments } from '@/hooks/treatments/useTreatments';
import { useTimeZone, useToday } from '@/hooks/useClock';
import { APPOINTMENTS } from '@/lib/appointmentRoutes';
import { dayWithYear, longDay } from '@/lib/format';
import { openChange, openTreatment } from '@/lib/treatmentRoutes';

const waitsAfter = (day) => [
	{ label: '6 weeks', value: addDays(day, 42) },
	{ label: '3 months', value: addMonths(day, 3) },
	{ label: '6 months', value: addMonths(day, 6) },
	{ label: 'A year', value: addMonths(day, 12) },
];

function NextReview({ appointment, control }) {
	const { field, fieldState } = useController({ control, name: 'nextReviewOn' });
	const user = useUser();
	const usual = nextReview({
		treatments: useTreatments(),
		user: { ...user, ...reviewChange(appointment, null, user) },
		today: useToday(),
	});
	return (
		<Section title="Next review">
			<ChipChoice
				label="Next review in"
				options={waitsAfter(appointment.day)}
				value={field.value}
				onChange={field.onChange}
			/>
			<DateField
				allowsFuture
				label="Review date"
				clearLabel="Clear the review date"
				hint={!field.value && usual && `Left empty, it is due around ${dayWithYear(usual.date)}.`}
				error={fieldState.error?.message}
				value={field.value}
				onChange={field.onChange}
			/>
		</Section>
	);
}

export default function AgreedSheet({ appointment }) {
	const timeZone = useTimeZone();
	// One that she saved since is for the next appointment.
	const questions = (useOpenQuestions() ?? []).filter(
		({ savedAt }) => !appointment.notedOn && localDate(savedAt, timeZone) <= appointment.day,
	);
	const sheet = useAgreedForm(appointment, questions);
	const { control } = sheet.form;
	const { field: kept } = useController({ control, name: 'kept' });
	return (
		<FormSheet
			home={APPOINTMENTS}
			title="How it went"
			subtitle={longDay(appointment.day)}
			savedMessage="Noted"
			sheet={sheet}
		>
			<FormInput
				control={control}
				name="agreed"
				label="What was agreed?"
				placeholder="A new dose, a test, something to try"
				multiline
			/>
			<Section title="Did a treatment change?" hint="Tap one for a new dose, a switch or a stop.">
				<TreatmentRows
					onAdd={() => openTreatment({})}
					onOpen={(treatment) => openChange(treatment, { reason: 'Agreed at an appointment' })}
				/>
			</Section>
			<NextReview appointment={appointment} control={control} />
			{questions.length > 0 && (
				<Section title="Anything left to ask?" hint="Tick a question to keep it for next time.">
					<ChipToggles
						label="Keep for next time"
						options={questions.map(({ id, text }) => ({ value: id, label: asTyped(text) }))}
						values={kept.value}
						onChange={kept.onChange}
					/>
				</Section>
			)}
		</FormSheet>
	);
}
