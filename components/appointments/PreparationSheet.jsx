import { lastPeriodChange } from '@evenkeel/core/bleeding/datedFacts';
import { router } from 'expo-router';
import { useState } from 'react';
import Questions from '@/components/appointments/Questions';
import LastPeriodField from '@/components/bleeding/LastPeriodField';
import RecentHighPressure from '@/components/measurements/RecentHighPressure';
import BirthYearField from '@/components/profile/BirthYearField';
import MedicalContextField from '@/components/settings/MedicalContextField';
import TreatmentRows from '@/components/treatments/TreatmentRows';
import { FormSheet } from '@/components/ui/form-sheet';
import { FormInput } from '@/components/ui/input';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePreparationForm } from '@/hooks/appointments/useAppointmentForms';
import { useMissingAnswers } from '@/hooks/appointments/useMissingAnswers';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useHighPressure } from '@/hooks/measurements/useMeasurements';
import { useToday } from '@/hooks/useClock';
import { useOnceLoaded } from '@/hooks/useOnceLoaded';
import { APPOINTMENTS } from '@/lib/appointmentRoutes';
import { openChange, openTreatment } from '@/lib/treatmentRoutes';

const FRAME = { title: 'Get ready', subtitle: 'About three minutes' };

function Step({ isMissing, route, ...row }) {
	const done = { icon: 'check', tone: 'treatment', detail: 'Done' };
	return <ActionRow {...row} {...(!isMissing && done)} onPress={() => router.navigate(route)} />;
}

function PreparationForm({ appointment, missing }) {
	// A question stays on screen once she has answered it.
	const [asked] = useState(missing);
	const sheet = usePreparationForm(appointment);
	const user = useUser();
	const today = useToday();
	const changeProfile = useProfileChange();
	const highPressure = useHighPressure(today);
	return (
		<FormSheet {...FRAME} home={APPOINTMENTS} savedMessage="You are ready" sheet={sheet}>
			<Text variant="muted">
				Your diary holds the rest of what a doctor will ask. Skip anything you like.
			</Text>
			<FormInput
				control={sheet.form.control}
				name="concern"
				label="What do you most want from this appointment?"
				hint="This opens your page for the doctor."
				multiline
			/>
			{(asked.checkUp || asked.measurements) && (
				<List>
					{asked.checkUp && (
						<Step
							icon="heart"
							tone="mood"
							title="Check-up"
							detail="How life has been affected"
							isMissing={missing.checkUp}
							route="/check-up"
						/>
					)}
					{asked.measurements && (
						<Step
							icon="activity"
							tone="period"
							title="Blood pressure and weight"
							detail="If you have them"
							isMissing={missing.measurements}
							route="/measurement"
						/>
					)}
				</List>
			)}
			{highPressure && <RecentHighPressure value={highPressure} />}
			{asked.treatments && (
				<Section title="Do you take anything?" hint="Supplements and contraception count too.">
					<TreatmentRows onOpen={openTreatment} />
				</Section>
			)}
			{asked.sideEffects && (
				<Section title="Any side effects?" hint="Tap a treatment to note one.">
					<TreatmentRows onOpen={(treatment) => openChange(treatment, { type: 'sideEffect' })} />
				</Section>
			)}
			{asked.birthYear && <BirthYearField />}
			{asked.lastPeriod && (
				<LastPeriodField
					value={user.lastPeriodDate}
					onChange={(date) => changeProfile(lastPeriodChange(user, date, today))}
				/>
			)}
			{asked.medicalContext && <MedicalContextField />}
			<Questions />
		</FormSheet>
	);
}

export default function PreparationSheet({ appointment }) {
	const missing = useOnceLoaded(useMissingAnswers(appointment));
	if (missing) return <PreparationForm appointment={appointment} missing={missing} />;
	return (
		<Sheet {...FRAME}>
			<Skeleton />
		</Sheet>
	);
}
