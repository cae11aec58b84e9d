import { dosesToRemind } from '@evenkeel/core/reminders/doseReminders';
import { takeDoses } from '@/services/doses/tickDoses';

export const SNOOZES = 'snoozes';

const SNOOZE_MS = 3_600_000;

/** Taken, on a reminder. It ticks whatever that reminder still covers, and resolves as `takeDoses` does. */
export async function takeRemindedDoses(diary, { date, time }) {
	const day = { from: date, to: date };
	const [treatments, records] = await Promise.all([diary.read('treatments'), diary.read('doses', day)]);
	const doses = dosesToRemind(treatments, records, day).filter((dose) => dose.time === time);
	return takeDoses(diary, doses);
}

/** Snooze, on a reminder. The planner brings it back in an hour, unless she has answered by then. */
export async function snoozeReminder(diary, { date, time }) {
	const now = Date.now();
	const waiting = ((await diary.local.get(SNOOZES)) ?? []).filter(({ until }) => until > now);
	await diary.local.set(SNOOZES, [...waiting, { date, time, until: now + SNOOZE_MS }]);
}
