import { addDays, localDate } from '../dates.js';
import { instantOf } from '../instantOf.js';
import { dailyReminders } from './dailyReminders.js';
import { doseReminders } from './doseReminders.js';

/** iOS keeps this many waiting, and silently drops the rest. */
export const MOST_WAITING = 64;

const MOST_DATED = 8;
const FEWEST_DAILY = 14;
const DAYS_OF_DOSES = 100;
const DAYS_OF_WARNING = 2;

// iOS refuses a time that has passed by the moment it is scheduled.
const LEAD_MS = 2000;

/** Anyone can read a lock screen, so these say nothing about her health. */
const TEXTS = {
	reminder: 'Your check-in is ready when you are.',
	heads_up: 'There is a heads-up for you on Today.',
	appointment: 'You have something coming up. Open Evenkeel to get ready.',
	check: 'A date on your list is coming up.',
	reorder: 'It is time to reorder something on your list.',
	running_out: 'Please open Evenkeel, so that your reminders keep coming.',
};

const byTime = (a, b) => a.at - b.at;

const isDaily = ({ kind }) => kind === 'reminder' || kind === 'heads_up';

/** Comes while a few dose reminders are still left, since only opening the app can set more. */
function warningBefore(lastDose, { timeZone, earliest }) {
	const at = instantOf(addDays(lastDose.date, -DAYS_OF_WARNING), '12:00', timeZone);
	return { kind: 'running_out', date: lastDose.date, at: at >= earliest ? at : lastDose.at };
}

/**
 * Every notification that the phone should hold, soonest first, each `{ kind, date, key?, at, text }`.
 * Dates such as appointments come first, then two weeks of check-ins, then doses, then more check-ins.
 *
 * - `reminderTime`, `checkedInOn` and `headsUpOn` are for `dailyReminders`.
 * - `treatments`, `doses` and `snoozes` are for `doseReminders`.
 * - `dated` are single reminders, each `{ kind, key, date, time }`.
 * - `earlier` is everything that the last plan returned.
 * @returns {{ sent: object[], upcoming: object[] }}
 */
export function planNotifications({ now, timeZone, dated = [], earlier = [], ...wishes }) {
	const today = localDate(now, timeZone);
	const clock = { today, timeZone, earliest: now + LEAD_MS };
	const sent = earlier.filter((each) => isDaily(each) && each.at <= now && each.date >= addDays(today, -1));

	const daily = dailyReminders({ ...wishes, sent }, clock);
	const dates = dated
		.map(({ time, ...reminder }) => ({ ...reminder, at: instantOf(reminder.date, time, timeZone) }))
		.filter(({ at }) => at >= clock.earliest)
		.sort(byTime)
		.slice(0, MOST_DATED);

	const room = MOST_WAITING - dates.length - Math.min(daily.length, FEWEST_DAILY);
	const wanted = doseReminders(wishes, clock, room);
	const doses = wanted
		.slice(0, room - 1)
		.filter(({ date }, index) => index === 0 || date <= addDays(today, DAYS_OF_DOSES));
	const warnings = wanted.length > doses.length ? [warningBefore(doses.at(-1), clock)] : [];

	const upcoming = [...dates, ...doses, ...warnings, ...daily].slice(0, MOST_WAITING).sort(byTime);
	return { sent, upcoming: upcoming.map((each) => ({ text: TEXTS[each.kind], ...each })) };
}
