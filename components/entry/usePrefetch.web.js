import { useEffect } from 'react';
import { loadLaterRoutes } from '@/components/entry/laterRoutes';
import { useIsOnline } from '@/hooks/useIsOnline';

// Long enough for the first screen to be drawn. Safari has no requestIdleCallback.
const DELAY_MS = 300;

function fetchTheRest() {
	loadLaterRoutes();
	// A browser that refuses a service worker, as in some private windows, still runs the app online.
	if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

/** Once the first screen is up, fetches the other routes and keeps the whole app for use offline. */
export function usePrefetch() {
	const isOnline = useIsOnline();
	useEffect(() => {
		const timer = setTimeout(fetchTheRest, DELAY_MS);
		return () => clearTimeout(timer);
	}, [isOnline]);
}
