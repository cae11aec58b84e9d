import { AppState } from 'react-native';

/** Calls back each time she returns to the app. Returns the function that stops it. */
export function onReturnToApp(listener) {
	const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
	return () => subscription.remove();
}

/** Calls back each time the app stops being in front. Returns the function that stops it. */
export function onLeavingApp(listener) {
	const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
	return () => subscription.remove();
}

/** Calls back each time the app goes out of sight, which a prompt over it on iOS does not do. */
export function onHidingApp(listener) {
	const subscription = AppState.addEventListener('change', (state) => state === 'background' && listener());
	return () => subscription.remove();
}
