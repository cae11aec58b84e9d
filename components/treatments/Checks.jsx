import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useAppointments } from '@/hooks/appointments/useAppointments';
import { useUser } from '@/hooks/diary/useUser';
import { useCheckDates } from '@/hooks/treatments/useCheckDates';
import { useChecks } from '@/hooks/treatments/useTreatmentNotices';
import { APPOINTMENTS } from '@/lib/appointmentRoutes';
import { dayWithYear } from '@/lib/format';
import { openTreatment } from '@/lib/treatmentRoutes';

const ICONS = { review: 'message-circle', bloodTest: 'droplet', coil: 'refresh-cw' };

function CheckDates({ check }) {
	const { setDate, markDone } = useCheckDates(check, useUser());
	return (
		<View className="gap-2 px-4 pb-4">
			<DateField
				allowsFuture
				label="Due on"
				hint={!check.isHers && 'This is a usual time for it. If you were given another date, use that.'}
				value={check.date}
				onChange={setDate}
				clearLabel={check.isHers ? 'Use the usual date' : undefined}
			/>
			<Button variant="secondary" size="small" icon="check" onPress={markDone}>
				I have had it
			</Button>
		</View>
	);
}

function Check({ check }) {
	const [isOpen, setIsOpen] = useState(false);
	const { kind, title, date, isHers, treatment } = check;
	const booked = useAppointments()?.upcoming.find(({ purpose }) => purpose === 'review');
	if (kind === 'review' && booked)
		return (
			<ActionRow
				icon={ICONS.review}
				tone="treatment"
				title={title}
				detail={`Booked for ${dayWithYear(booked.day)}`}
				onPress={() => router.navigate(APPOINTMENTS)}
			/>
		);

	const isCoil = kind === 'coil';
	const when = `${isCoil ? 'By' : isHers ? 'On' : 'Around'} ${dayWithYear(date)}`;
	return (
		<>
			<ActionRow
				icon={ICONS[kind]}
				tone="treatment"
				title={title}
				detail={[when, treatment?.name].filter(Boolean).join(' · ')}
				{...(!isCoil && { endIcon: isOpen ? 'chevron-up' : 'chevron-down' })}
				onPress={() => (isCoil ? openTreatment(treatment) : setIsOpen(!isOpen))}
			/>
			{isOpen && <CheckDates check={check} />}
		</>
	);
}

/** Her next review, blood tests and coil replacement. */
export default function Checks({ today }) {
	const checks = useChecks(today);
	if (checks.length === 0) return null;
	return (
		<Section title="Coming up">
			<List>
				{checks.map((check) => (
					<Check key={check.treatment?.id ?? check.kind} check={check} />
				))}
			</List>
		</Section>
	);
}
