import { createStore } from 'zustand/vanilla';

const NOT_LOADED = {
	isForHer: true,
	message: 'This page has not finished downloading. Check your connection and try again.',
};

export const laterRoutes = createStore(() => ({ routes: null, error: null }));

export function loadLaterRoutes() {
	laterRoutes.setState({ error: null });
	import('@/components/entry/allRoutes').then(
		({ allRoutes }) => laterRoutes.setState({ routes: allRoutes }),
		() => laterRoutes.setState({ error: NOT_LOADED }),
	);
}
