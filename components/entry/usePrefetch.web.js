import { useEffect } from 'react';
import { loadLaterRoutes } from '@/components/entry/laterRoutes';
import { useIsOnline } from '@/hooks/useIsOnline';

// Long enough for the first screen to be drawn. Safari has no requestIdleCallback.
const DELAY_MS = 300;

/** Fetches the other routes once the first screen is up, so that all of them open offline. */
export function usePrefetch() {
	const isOnline = useIsOnline();
	useEffect(() => {
		const timer = setTimeout(loadLaterRoutes, DELAY_MS);
		return () => clearTimeout(timer);
	}, [isOnline]);
}
