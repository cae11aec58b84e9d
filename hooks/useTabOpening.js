import { router } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';

// A tab has `params.screen` when a link opened it, and `state` once its stack has changed.
const tabNamed = (navigation, name) => navigation.getState().routes.find((route) => route.name === name);

function dropPagesBehind(navigation, stack) {
	if (!(stack?.routes.length > 1)) return;
	const page = stack.routes.at(-1);
	// Under its old key, a shorter stack would make the router wind the browser's history back.
	const alone = { ...stack, key: `stack-${page.key}`, index: 0, routes: [page] };
	navigation.dispatch({ ...CommonActions.reset(alone), target: stack.key });
}

/**
 * Opens a tab by its name. A More page that a link opens from another tab stands alone in More's stack,
 * so that Back returns to where she was. The More tab itself then opens its hub again.
 */
export function useTabOpening(state, navigation) {
	const { name: current, state: pages } = state.routes[state.index];
	const previous = useRef(current);
	const linkedPage = useRef(null);

	useEffect(() => {
		const tab = tabNamed(navigation, current);
		if (current !== previous.current) linkedPage.current = tab.params?.screen;
		previous.current = current;
		// The tab can change a moment before its stack has the page.
		if (!linkedPage.current || tab.state?.routes.at(-1).name !== linkedPage.current) return;
		linkedPage.current = null;
		dropPagesBehind(navigation, tab.state);
	}, [current, pages, navigation]);

	return (name) => {
		const tab = tabNamed(navigation, name);
		const hasHub = (tab.state?.routes[0].name ?? tab.params?.screen ?? 'index') === 'index';
		if (hasHub) navigation.emit({ type: 'tabPress', target: tab.key, canPreventDefault: true });
		if (name !== current) navigation.dispatch({ ...CommonActions.navigate(name), target: state.key });
		if (hasHub) return;
		dropPagesBehind(navigation, tab.state);
		router.replace(`/${name}`);
	};
}
