import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on. Returns the function that lets it sleep. A browser may refuse, and then has nothing to release. */
export function keepScreenAwake() {
	const lock = activateKeepAwakeAsync();
	lock.catch(() => {});
	return () => void lock.then(() => deactivateKeepAwake()).catch(() => {});
}
