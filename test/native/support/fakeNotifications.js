const IOS_LIMIT = 64;
const IMPORTANCE_NONE = 2;

const responseListeners = new Set();
const channels = new Map();
const buttons = new Map();

/** The phone's notification centre. `answer` is what she says when she is asked for permission. */
export const notificationCentre = {
	reset: (changes) =>
		Object.assign(
			notificationCentre,
			{
				status: 'undetermined',
				isSwitchedOff: false,
				mutedChannels: [],
				dismissed: [],
				answer: 'granted',
				timesAsked: 0,
				waiting: new Map(),
				lastResponse: null,
			},
			changes,
		),

	/** What is waiting, soonest first. */
	list: () =>
		[...notificationCentre.waiting.values()]
			.sort((a, b) => a.trigger.timestamp - b.trigger.timestamp)
			.map((request) => ({
				at: new Date(request.trigger.timestamp).toISOString(),
				text: request.content.body,
				request,
			})),

	/** Taps a notification, or the button on it with some `title`. */
	tap({ request }, title) {
		const actionIdentifier = title
			? buttons.get(request.content.categoryIdentifier).find(({ buttonTitle }) => buttonTitle === title)
					.identifier
			: 'expo.modules.notifications.actions.DEFAULT';
		notificationCentre.lastResponse = {
			actionIdentifier,
			notification: { date: request.trigger.timestamp, request },
		};
		responseListeners.forEach((listener) => listener(notificationCentre.lastResponse));
	},
};
notificationCentre.reset();

async function getPermissionsAsync() {
	const { status, isSwitchedOff } = notificationCentre;
	return {
		status: isSwitchedOff ? 'denied' : status,
		granted: status === 'granted',
		canAskAgain: status !== 'denied',
		expires: 'never',
	};
}

/** expo-notifications' native modules. */
export const notificationModules = {
	ExpoNotificationCategoriesModule: {
		setNotificationCategoryAsync: async (identifier, actions) => void buttons.set(identifier, actions),
	},
	ExpoNotificationChannelGroupManager: {},
	ExpoNotificationChannelManager: {
		setNotificationChannelAsync: async (id, channel) => void channels.set(id, channel),
		getNotificationChannelAsync: async (id) =>
			notificationCentre.mutedChannels.includes(id)
				? { importance: IMPORTANCE_NONE }
				: (channels.get(id) ?? null),
	},
	ExpoNotificationPermissionsModule: {
		getPermissionsAsync,
		requestPermissionsAsync() {
			notificationCentre.timesAsked += 1;
			notificationCentre.status = notificationCentre.answer;
			return getPermissionsAsync();
		},
	},
	ExpoNotificationPresenter: {
		dismissNotificationAsync: async (identifier) => void notificationCentre.dismissed.push(identifier),
		async dismissAllNotificationsAsync() {},
	},
	ExpoNotificationScheduler: {
		async scheduleNotificationAsync(identifier, content, trigger) {
			if (trigger?.type !== 'date' || trigger.timestamp <= Date.now())
				throw new Error('The trigger is not a future date');
			notificationCentre.waiting.set(identifier, { identifier, content, trigger });
			if (notificationCentre.waiting.size > IOS_LIMIT) throw new Error('Too many notifications are waiting');
			return identifier;
		},
		cancelScheduledNotificationAsync: async (identifier) =>
			void notificationCentre.waiting.delete(identifier),
		getAllScheduledNotificationsAsync: async () => [...notificationCentre.waiting.values()],
	},
	ExpoNotificationsEmitter: {
		__expo_module_name__: 'ExpoNotificationsEmitter',
		addListener(event, listener) {
			if (event === 'onDidReceiveNotificationResponse') responseListeners.add(listener);
			return { remove: () => responseListeners.delete(listener) };
		},
		getLastNotificationResponse: () => notificationCentre.lastResponse,
		clearLastNotificationResponse() {
			notificationCentre.lastResponse = null;
		},
	},
};
