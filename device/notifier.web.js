const unavailable = async () => 'unavailable';

/** A closed page cannot notify her without a push service, so nothing is ever scheduled here. */
export const notifier = {
	access: unavailable,
	requestAccess: unavailable,
	isMuted: async () => false,
	scheduledIds: async () => [],
	async dismissShown() {},
	onOpened: () => () => {},
};
