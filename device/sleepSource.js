const unavailable = async () => 'unavailable';

/**
 * The SleepSource. A browser has no health store, and each phone has its own twin of this file.
 *
 * - `access()` and `requestAccess()` resolve to 'granted', 'denied' or 'unavailable'.
 * - `asleepBetween({ from, to })` resolves to `{ start, end }` intervals in ISO time, and to none without access.
 * - `help` says what she can do about each refusal, and `openSettings()` takes her there after a denial.
 */
export const sleepSource = {
	name: 'your health app',
	help: { unavailable: 'Only the phone app can read it, from Apple Health or Health Connect.' },
	access: unavailable,
	requestAccess: unavailable,
	asleepBetween: async () => [],
};
