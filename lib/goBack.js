import { router } from 'expo-router';

/** Leaves a screen, also when a link or a reload opened it with nothing behind it. */
export function goBack(fallback = '/') {
	if (router.canGoBack()) router.back();
	else router.replace(fallback);
}
