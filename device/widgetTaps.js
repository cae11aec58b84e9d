import { storage } from '@/device/storage';

const listeners = new Set();

const prefixFor = (userId) => `evenkeel:widget-tap:${userId}:`;

const finishedPrefixFor = (userId) => `evenkeel:widget-finished:${userId}:`;

const keysUnder = async (...prefixes) =>
	(await storage.getAllKeys()).filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));

/** Episodes from the widget that are not in her diary yet. Each has its own key, so no write can undo another. */
export const widgetTaps = {
	/** A tap that is already waiting keeps its first time. */
	async add(userId, episode) {
		const key = prefixFor(userId) + episode.id;
		if ((await storage.getItem(key)) === null) await storage.setItem(key, JSON.stringify(episode));
		listeners.forEach((listener) => listener());
	},

	async list(userId) {
		const values = await Promise.all((await keysUnder(prefixFor(userId))).map(storage.getItem));
		return values.filter(Boolean).map((value) => JSON.parse(value));
	},

	remove: (userId, episodes) => storage.multiRemove(episodes.map(({ id }) => prefixFor(userId) + id)),

	/** The `{ drawingId, at }` of a button's last task that ran to its end, or null. */
	lastFinished: async (userId, type) => JSON.parse(await storage.getItem(finishedPrefixFor(userId) + type)),

	markFinished: (userId, type, task) =>
		storage.setItem(finishedPrefixFor(userId) + type, JSON.stringify(task)),

	async clear(userId) {
		await Promise.all(
			(await keysUnder(prefixFor(userId), finishedPrefixFor(userId))).map(storage.removeItem),
		);
	},

	/** Calls back on each tap made while the app is running. Returns the function that stops it. */
	watch(listener) {
		listeners.add(listener);
		return () => listeners.delete(listener);
	},
};
