import { ExpoRoot } from 'expo-router';
import LaterRoute from '@/components/entry/LaterRoute';
import { laterRoutes } from '@/components/entry/laterRoutes';

const firstRoutes = require.context('../../app', true, /(_layout|not-found|welcome|\(tabs\)\/index)\.jsx$/);
const firstNames = firstRoutes.keys();

function routeNamed(name) {
	if (firstNames.includes(name)) return firstRoutes(name);
	return laterRoutes.getState().routes?.(name) ?? { default: () => <LaterRoute name={name} /> };
}

const context = Object.assign(routeNamed, { keys: () => require('virtual:route-names') });

/**
 * The web app comes in two files: Welcome and Today, then every other route. The router's `asyncRoutes`
 * loads whatever two routes share before the first screen, which is over the limit in docs/speed.md.
 */
export default function SplitRouter() {
	return <ExpoRoot context={context} />;
}
