import { addDays, daysBetween } from '../dates.js';

export const PURPOSES = { first: 'First visit', review: 'Treatment review', other: 'Something else' };

const DAYS_TO_PREPARE = 5;
const DAYS_TO_NOTE = 14;
const DAYS_FRESH = 21;

export const titleOf = ({ purpose }) => (purpose !== 'other' && PURPOSES[purpose]) || 'Appointment';

/** An appointment can be put back by months, and her answers go stale meanwhile. */
export const isPrepared = ({ day, preparedOn }) =>
	Boolean(preparedOn) && daysBetween(preparedOn, day) <= DAYS_FRESH;

/** The days in which a report counts as made for an appointment. */
export const daysBefore = ({ day }) => ({ from: addDays(day, -DAYS_FRESH), to: day });

/** Her latest report for the next of some appointments: one made shortly before it, and since the last. */
export function reportForNext({ upcoming: [next], past: [last] }, reports) {
	const isForIt = ({ status, rangeEnd }) =>
		status === 'ready' && rangeEnd >= daysBefore(next).from && !(rangeEnd <= last?.day);
	return next && reports.filter(isForIt).sort((a, b) => b.createdAt.localeCompare(a.createdAt))[0];
}

/** Whether a review is booked, or has just been, so that nothing need remind her to book one. */
export const hasReviewInHand = (appointments, today) =>
	appointments.some(
		({ purpose, day, notedOn }) => purpose !== 'other' && !notedOn && daysBetween(day, today) <= DAYS_TO_NOTE,
	);

const startOf = ({ day, time }) => `${day} ${time ?? ''}`;

/** Her appointments as `upcoming`, soonest first, and `past`, latest first. Today's is past once she has noted it. */
export function splitAppointments(appointments, today) {
	const inOrder = [...appointments].sort((a, b) => startOf(a).localeCompare(startOf(b)));
	const isPast = ({ day, notedOn }) => day < today || (day === today && Boolean(notedOn));
	return { upcoming: inOrder.filter((each) => !isPast(each)), past: inOrder.filter(isPast).reverse() };
}

/**
 * What Today has to say about her appointments, if anything.
 * @returns {{ step: 'prepare' | 'prepared' | 'today' | 'note', appointment: object } | undefined}
 */
export function appointmentPrompt(appointments, today) {
	const { upcoming, past } = splitAppointments(appointments, today);
	const [[next], [last]] = [upcoming, past];
	if (next?.day === today) return { step: 'today', appointment: next };
	if (next && daysBetween(today, next.day) <= DAYS_TO_PREPARE)
		return { step: isPrepared(next) ? 'prepared' : 'prepare', appointment: next };
	const isUnnoted = last && !last.notedOn && daysBetween(last.day, today) <= DAYS_TO_NOTE;
	return isUnnoted ? { step: 'note', appointment: last } : undefined;
}

/** For the notification planner: three days ahead unless she has prepared, and the evening before. */
export const appointmentReminders = (appointments) =>
	appointments
		.filter(({ remind }) => remind)
		.flatMap((appointment) => {
			const { id, day } = appointment;
			const ahead = (days, time) => ({ kind: 'appointment', key: id, date: addDays(day, -days), time });
			return [...(isPrepared(appointment) ? [] : [ahead(3, '10:00')]), ahead(1, '18:00')];
		});

/** The change to her profile once an appointment is noted, or null. An older one never undoes a later review. */
export function reviewChange({ day, purpose }, nextReviewOn, { reviewedOn }) {
	if (day < reviewedOn) return null;
	if (purpose !== 'other') return { reviewedOn: day, reviewOn: nextReviewOn };
	return nextReviewOn ? { reviewOn: nextReviewOn } : null;
}
