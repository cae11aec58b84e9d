const unavailable = async () => 'unavailable';

/** A closed page cannot notify her without a push service, so nothing is ever scheduled here. */
export const notifier = {
	access: unavailable,
	requestAccess: unavailable,
	scheduledIds: async () => [],
	async dismissShown() {},
	onOpened: () => () => {},
};
