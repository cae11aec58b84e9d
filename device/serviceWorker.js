// The web app's service worker, which dev/service-worker.js bundles. It keeps one version's files, and nothing else.
import { clientsClaim } from 'workbox-core';
import { addRoute, createHandlerBoundToURL, precache } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const SERVER_PAGES = /^\/(health|openapi\.json|robots\.txt)$/;
// As dark as the page before the app loads.
const BLANK_PAGE = '<meta name="color-scheme" content="dark">';
const TAKE_OVER = 'take over';

precache(self.APP_FILES);
const appPage = createHandlerBoundToURL('/index.html');

let isHandingOver = false;

/**
 * A new version waits until no tab shows the old one, so it never interrupts a form or mixes files.
 * A browser does not count a reload as leaving, so when her only tab reloads, this worker steps aside.
 */
async function openPage(options) {
	const { waiting } = self.registration;
	const isReload = options.request.isReloadNavigation || options.event.isReload;
	if (waiting && isReload && (await self.clients.matchAll()).length <= 1) {
		isHandingOver = true;
		waiting.postMessage(TAKE_OVER);
	}
	if (!isHandingOver) return appPage(options);
	// The new worker starts only once this one is idle, which an immediate refresh could keep it from being.
	return new Response(BLANK_PAGE, { headers: { 'content-type': 'text/html', refresh: '1' } });
}

registerRoute(new NavigationRoute(openPage, { denylist: [SERVER_PAGES] }));
addRoute();
clientsClaim();
self.addEventListener('message', ({ data }) => data === TAKE_OVER && self.skipWaiting());
