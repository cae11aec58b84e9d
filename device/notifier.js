import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const DAILY = 'daily';

// Names both the Android channel and the set of buttons.
const DOSES = 'doses';

// Each opens the app, because a closed app is never told of a press otherwise.
const DOSE_BUTTONS = [
	{ identifier: 'taken', buttonTitle: 'Taken', options: { opensAppToForeground: true } },
	{ identifier: 'snooze', buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
];

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

const channelFor = (isDose) => (isDose ? DOSES : DAILY);

function accessFrom({ granted, status, canAskAgain }) {
	// Android can hold the permission while the app's notifications are switched off.
	if (granted) return status === 'denied' ? 'blocked' : 'granted';
	return canAskAgain ? 'askable' : 'blocked';
}

/** The Notifier: notifications that the phone schedules for itself, with no push service. */
export const notifier = {
	/** @returns {Promise<'granted' | 'askable' | 'blocked' | 'unavailable'>} */
	async access() {
		// Android shows neither a notification nor its permission prompt until there is a channel.
		if (Platform.OS === 'android')
			await Notifications.setNotificationChannelAsync(DAILY, {
				name: 'Daily reminder',
				importance: Notifications.AndroidImportance.DEFAULT,
			});
		return accessFrom(await Notifications.getPermissionsAsync());
	},

	async requestAccess() {
		const access = await notifier.access();
		if (access !== 'askable') return access;
		return accessFrom(
			await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
		);
	},

	/** Android lets her switch off dose reminders, or the others, while the permission stays granted. */
	async isMuted({ isDose }) {
		if (Platform.OS !== 'android') return false;
		const channel = await Notifications.getNotificationChannelAsync(channelFor(isDose));
		return channel?.importance === Notifications.AndroidImportance.NONE;
	},

	openSettings: () => Linking.openSettings(),

	/** Comes before the first dose reminder, so that a phone without any lists no channel for them. */
	async prepareForDoses() {
		if (Platform.OS === 'android')
			await Notifications.setNotificationChannelAsync(DOSES, {
				name: 'Things that are due',
				importance: Notifications.AndroidImportance.HIGH,
			});
		await Notifications.setNotificationCategoryAsync(DOSES, DOSE_BUTTONS);
	},

	/** Resolves to the notification's id. It replaces any that is waiting under the same `id`. */
	schedule: (time, text, id, { isDose } = {}) =>
		Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title: 'Evenkeel', body: text, sound: true, ...(isDose && { categoryIdentifier: DOSES }) },
			trigger: {
				type: Notifications.SchedulableTriggerInputTypes.DATE,
				date: time,
				channelId: channelFor(isDose),
			},
		}),

	cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

	scheduledIds: async () =>
		(await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

	dismissShown: () => Notifications.dismissAllNotificationsAsync(),

	/** Calls back with the id and the button of each notification that she taps, the one that opened the app included. */
	onOpened(listener) {
		function report(response) {
			if (!response) return;
			Notifications.clearLastNotificationResponse();
			const { identifier } = response.notification.request;
			// Android leaves a notification up after one of its buttons is pressed.
			Notifications.dismissNotificationAsync(identifier);
			listener(identifier, response.actionIdentifier);
		}
		report(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(report);
		return () => subscription.remove();
	},
};
