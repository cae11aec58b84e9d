import { inHerEnglish } from '@/services/english';
import { planNotifications } from '@evenkeel/core/reminders/planNotifications';
import { createLocks } from '@/device/locks';
import { notifier } from '@/device/notifier';
import { signedInAccount } from '@/device/signedInAccount';

const LAST_PLAN = 'notifications';

const exclusive = createLocks();
const inTurn = (action) => exclusive('notifications', action);

// A reminder keeps its own day, however late she taps it.
const ROUTES = {
	reminder: ({ date }) => `/check-in/${date}`,
	appointment: () => '/more/appointments',
	reorder: () => '/more/treatments',
	check: () => '/more/treatments',
};

const idOf = ({ kind, date, key }) => [kind, date, key].filter(Boolean).join('/');

export function notificationWithId(id) {
	const [kind, date, key] = id.split('/');
	return { kind, date, key };
}

/** The screen that a tapped notification opens. */
export function routeForNotification(id) {
	const notification = notificationWithId(id);
	return ROUTES[notification.kind]?.(notification) ?? '/';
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
		if (upcoming.some(({ kind }) => kind === 'dose')) await notifier.prepareForDoses();
		// All are set again, because Android drops an app's alarms on a force stop and still lists them.
		await Promise.all(
			upcoming.map((next) =>
				notifier.schedule(next.at, inHerEnglish(next.text), idOf(next), { isDose: next.kind === 'dose' }),
			),
		);
	});

/** Removes every notification, waiting or shown. */
export const clearNotifications = () =>
	inTurn(async () => {
		await cancelAllBut([]);
		await notifier.dismissShown();
	});
