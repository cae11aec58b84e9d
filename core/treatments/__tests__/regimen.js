import { aTreatment } from '../../../test/support/records.js';
import { doseId } from '../doses.js';

/** A treatment on one schedule, from Sunday 1 November 2026 unless it says otherwise. */
export const scheduled = (name, schedule, fields) =>
	aTreatment(name, {
		schedules: [{ from: '2026-11-01', rhythm: 'daily', times: ['21:00'], ...schedule }],
		...fields,
	});

export const PATCH = scheduled('Estradot', {
	from: '2026-11-02',
	rhythm: 'weekdays',
	weekdays: [1, 4],
	times: ['08:00'],
});

export const CAPSULES = scheduled('Progesterone', { rhythm: 'cycle', length: 28, first: 1, last: 14 });

export function ticked(treatment, date, fields) {
	const dose = { date, time: treatment.schedules[0].times[0], ...fields };
	const at = `${date}T${dose.time}:00.000Z`;
	return {
		id: doseId(treatment.id, dose),
		treatmentId: treatment.id,
		status: 'taken',
		takenOn: date,
		tickedAt: at,
		updatedAt: at,
		...dose,
	};
}
