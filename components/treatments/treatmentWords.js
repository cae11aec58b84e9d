import { routineInWords } from '@evenkeel/core/treatments/doseWords';
import { listed } from '@evenkeel/core/words';
import { clockTime, dayWithYear } from '@/lib/format';

const EVENT_NAMES = { start: 'Started', doseChange: 'Dose changed', stop: 'Stopped', mixed: 'Changed' };
const VERBS = { stop: 'stopped', start: 'started', doseChange: 'a new dose of' };

export const VERDICT_ICONS = {
	too_early: 'clock',
	too_few: 'calendar',
	unchanged: 'minus-circle',
	easier: 'sunrise',
	harder: 'cloud',
	mixed: 'shuffle',
};

/** "Dose changed: 75 mcg" */
export const eventInWords = ({ type, dose }) => [EVENT_NAMES[type], dose].filter(Boolean).join(': ');

/** "Mondays and Thursdays, at 8:00 AM", or nothing without a schedule. */
export function scheduleInWords(routine) {
	const days = routineInWords(routine);
	return days && routine.rhythm !== 'asNeeded' ? `${days}, at ${listed(routine.times.map(clockTime))}` : days;
}

/** "Started on Oct 12, 2026: Estradot and Utrogestan." */
export function turnInWords({ type, date, events }) {
	const namesOf = (wanted) =>
		listed([
			...new Set(events.filter((event) => event.type === wanted).map(({ treatment }) => treatment.name)),
		]);
	const what =
		type === 'mixed'
			? Object.keys(VERBS)
					.filter(namesOf)
					.map((each) => `${VERBS[each]} ${namesOf(each)}`)
					.join(', ')
			: namesOf(type);
	return `${EVENT_NAMES[type]} on ${dayWithYear(type === 'stop' ? events[0].date : date)}: ${what}.`;
}
