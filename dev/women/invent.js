import { addDays } from '@evenkeel/core/dates';
import { doseId } from '@evenkeel/core/treatments/doses';
import { dosesDue } from '@evenkeel/core/treatments/schedules';

export const bornYearsAgo = (years, today) => Number(today.slice(0, 4)) - years;

/** A check-in's symptoms, from a severity for each id. One that is 0 or false did not come. */
export const rated = (severities) =>
	Object.entries(severities).flatMap(([symptomId, severity]) =>
		severity > 0 ? { symptomId, severity } : [],
	);

/** A day's bleeding, when bleeds that ran through `flows` began on each of `starts`, given in days ago. */
export function bleedingOn(daysAgo, starts, flows) {
	const flow = starts.map((start) => flows[start - daysAgo]).find(Boolean);
	return { period: Boolean(flow), flow };
}

function hotFlashAt(date, hour, index, { between, pick }) {
	const at = new Date(`${date}T00:00`);
	at.setHours(hour, between(0, 59));
	return {
		id: `flash-${date}-${index}`,
		type: 'hot_flash',
		date,
		at: at.toISOString(),
		source: pick(['widget', 'app']),
	};
}

/**
 * The check-ins and episodes of the `days` before `today`. `liveDay(daysAgo)` gives a check-in's answers
 * and the `flashHours` at which she tapped, or nothing for a day that she missed.
 */
export function liveDays(today, days, random, liveDay) {
	const diary = { checkIns: [], episodes: [] };
	for (let daysAgo = days; daysAgo >= 1; daysAgo -= 1) {
		const day = liveDay(daysAgo);
		if (!day) continue;
		const date = addDays(today, -daysAgo);
		const { flashHours, ...answers } = day;
		diary.checkIns.push({ id: date, date, ...answers });
		diary.episodes.push(...flashHours.map((hour, index) => hotFlashAt(date, hour, index, random)));
	}
	return diary;
}

export const someHours = (count, hours, { pick }) => Array.from({ length: count }, () => pick(hours));

/** Nearly every dose that was due in a range, ticked as taken. */
export const mostlyTicked = (treatments, range, { chance }) =>
	treatments.flatMap((treatment) =>
		dosesDue(treatment, range)
			.filter(() => chance(0.95))
			.map((due) => ({ id: doseId(treatment.id, due), treatmentId: treatment.id, ...due, status: 'taken' })),
	);

/** A diary as the body of `POST /sync`, in this machine's time zone. */
export function asUpload({ user, ...lists }, today) {
	const updatedAt = `${addDays(today, -1)}T00:00:00.000Z`;
	const stamped = ([entity, records]) => [entity, records.map((record) => ({ ...record, updatedAt }))];
	return {
		user: { ...user, timezone: Intl.DateTimeFormat().resolvedOptions().timeZone, updatedAt },
		...Object.fromEntries(Object.entries(lists).map(stamped)),
	};
}
