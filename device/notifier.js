import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

const channelId = 'daily';

Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

function accessFrom({ granted, canAskAgain }) {
	if (granted) return 'granted';
	return canAskAgain ? 'askable' : 'blocked';
}

/** The Notifier: notifications that the phone schedules for itself, with no push service. */
export const notifier = {
	/** @returns {Promise<'granted' | 'askable' | 'blocked' | 'unavailable'>} */
	async access() {
		// Android shows neither a notification nor its permission prompt until there is a channel.
		if (Platform.OS === 'android')
			await Notifications.setNotificationChannelAsync(channelId, {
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

	openSettings: () => Linking.openSettings(),

	/** Resolves to the notification's id. It replaces any that is waiting under the same `id`. */
	schedule: (time, text, id) =>
		Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title: 'Evenkeel', body: text, sound: true },
			trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId },
		}),

	cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

	scheduledIds: async () =>
		(await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

	dismissShown: () => Notifications.dismissAllNotificationsAsync(),

	/** Calls back with the id of each notification that she taps, the one that opened the app included. */
	onOpened(listener) {
		function report(response) {
			if (!response) return;
			Notifications.clearLastNotificationResponse();
			listener(response.notification.request.identifier);
		}
		report(Notifications.getLastNotificationResponse());
		const subscription = Notifications.addNotificationResponseReceivedListener(report);
		return () => subscription.remove();
	},
};
