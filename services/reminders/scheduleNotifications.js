import { NOTIFICATION_TEXTS, planNotifications } from '@evenkeel/core/reminders/planNotifications';
import { createLocks } from '@/device/locks';
import { notifier } from '@/device/notifier';
import { signedInAccount } from '@/device/signedInAccount';

const LAST_PLAN = 'notifications';

const exclusive = createLocks();
const inTurn = (action) => exclusive('notifications', action);

const idOf = ({ kind, date }) => `${kind}/${date}`;

/** The screen that a tapped notification opens. A reminder keeps its own day, however late she taps it. */
export function routeForNotification(id) {
	const [kind, date] = id.split('/');
	return kind === 'reminder' ? `/check-in/${date}` : '/';
}

async function cancelAllBut(ids) {
	const unwanted = (await notifier.scheduledIds()).filter((id) => !ids.includes(id));
	await Promise.all(unwanted.map((id) => notifier.cancel(id)));
}

/** Makes the phone's schedule match `planNotifications(wishes)`. */
export const scheduleNotifications = (diary, wishes) =>
	inTurn(async () => {
		if ((await signedInAccount.read()) !== diary.userId) return;
		const earlier = (await diary.local.get(LAST_PLAN)) ?? [];
		const { sent, upcoming } = planNotifications({ ...wishes, earlier, now: Date.now() });
		if (earlier.length + upcoming.length > 0) await diary.local.set(LAST_PLAN, [...sent, ...upcoming]);

		await cancelAllBut(upcoming.map(idOf));
		// All are set again, because Android drops an app's alarms on a force stop and still lists them.
		await Promise.all(
			upcoming.map((next) => notifier.schedule(next.at, NOTIFICATION_TEXTS[next.kind], idOf(next))),
		);
	});

/** Removes every notification, waiting or shown. */
export const clearNotifications = () =>
	inTurn(async () => {
		await cancelAllBut([]);
		await notifier.dismissShown();
	});
