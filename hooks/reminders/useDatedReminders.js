import { appointmentReminders } from '@evenkeel/core/appointments/appointments';
import { treatmentDates } from '@evenkeel/core/reminders/doseReminders';
import { useMemo } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useSupplies } from '@/hooks/doses/useSupplies';
import { useChecks } from '@/hooks/treatments/useTreatmentNotices';

/** Every single reminder for the planner, each `{ kind, key, date, time }`, or undefined while they load. */
export function useDatedReminders(today) {
	const treatments = useRecords('treatments');
	const supplies = useSupplies(today);
	const checks = useChecks(today);
	const appointments = useRecords('appointments');
	return useMemo(
		() =>
			supplies &&
			appointments && [
				...appointmentReminders(appointments),
				...treatmentDates({ treatments, supplies, checks }),
			],
		[appointments, treatments, supplies, checks],
	);
}
