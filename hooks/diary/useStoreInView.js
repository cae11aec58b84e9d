import { createContext, use, useCallback, useSyncExternalStore } from 'react';

/** The `{ navigation, name }` of a tab that only shows her diary, and so can rest while another tab is open. */
export const RestingTabContext = createContext(null);

function isOpen({ navigation, name }) {
	const { routes, index } = navigation.getState();
	return routes[index].name === name;
}

/** Like zustand's `useStore`, except that a resting tab hears of changes only when she comes back to it. */
export function useStoreInView(store, select) {
	const tab = use(RestingTabContext);
	const subscribe = useCallback(
		(onChange) => {
			if (!tab) return store.subscribe(onChange);
			const stops = [
				store.subscribe(() => isOpen(tab) && onChange()),
				tab.navigation.addListener('focus', onChange),
			];
			return () => stops.forEach((stop) => stop());
		},
		[store, tab],
	);
	return useSyncExternalStore(subscribe, () => select(store.getState()));
}
