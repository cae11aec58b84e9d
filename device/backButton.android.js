import { BackHandler } from 'react-native';

/** Gives the back button to `listener`, and returns the function that gives it back. */
export function onBackButton(listener) {
	const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
		listener();
		return true;
	});
	return () => subscription.remove();
}
