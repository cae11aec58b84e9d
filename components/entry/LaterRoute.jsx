import { createElement, useEffect } from 'react';
import { useStore } from 'zustand';
import { laterRoutes, loadLaterRoutes } from '@/components/entry/laterRoutes';
import TroubleScreen from '@/components/shell/TroubleScreen';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';

/** Stands in for a route that she opens before its code has arrived. */
export default function LaterRoute({ name }) {
	const { routes, error } = useStore(laterRoutes);
	useEffect(loadLaterRoutes, []);

	if (routes) return createElement(routes(name).default);
	if (error) return <TroubleScreen error={error} retry={loadLaterRoutes} />;
	return (
		<Screen>
			<Skeleton />
		</Screen>
	);
}
