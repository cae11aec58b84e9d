import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { inProject } from '../../dev/paths.js';
import { writeServiceWorker } from '../../dev/service-worker.js';
import { WEB_ROOT } from '../../dev/web-build.js';
import { sees, startApp, tap } from '../support/browser.js';
import { eventually } from '../support/eventually.js';
import { submitCheckIn } from '../support/syncSteps.js';

const WITH_WORKER = { serviceWorkers: 'allow' };

const webRoot = mkdtempSync(path.join(tmpdir(), 'evenkeel-web-'));
after(() => rmSync(webRoot, { recursive: true }));
cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
const app = await startApp({ webRoot });

const isKept = (page) =>
	eventually(async () => assert.ok(await page.evaluate(() => Boolean(navigator.serviceWorker.controller))));

const scriptsOf = (page) =>
	page.evaluate(() =>
		performance
			.getEntriesByType('resource')
			.map(({ name }) => name)
			.filter((name) => name.includes('/static/js/')),
	);

/** Replaces the build with one whose scripts have new names, as a release does. */
async function release() {
	const scripts = path.join(webRoot, '_expo/static/js/web');
	const names = readdirSync(scripts);
	const renamed = (text) =>
		text.replace(new RegExp(names.join('|'), 'g'), (name) => name.replace('.js', 'next.js'));
	for (const file of [path.join(webRoot, 'index.html'), ...names.map((name) => path.join(scripts, name))]) {
		writeFileSync(file, renamed(readFileSync(file, 'utf8')));
		renameSync(file, renamed(file));
	}
	await writeServiceWorker(webRoot);
}

/** Has the browser look for an update, and resolves to how its install ends: "installed" or "redundant". */
const fetchUpdate = (page) =>
	page.evaluate(async () => {
		const { installing, waiting } = await (await navigator.serviceWorker.ready).update();
		if (installing) await new Promise((resolve) => installing.addEventListener('statechange', resolve));
		return (installing ?? waiting)?.state ?? 'redundant';
	});

test('the app opens offline on every route, can be installed, and keeps no API reply', async () => {
	const { page, her } = await app.openDiary({}, WITH_WORKER);
	await isKept(page);
	const devTools = await page.context().newCDPSession(page);
	const { errors, data } = await devTools.send('Page.getAppManifest');
	assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone']);
	for (const { src } of JSON.parse(data).icons)
		assert.equal((await fetch(app.backend.url + src, { method: 'HEAD' })).status, 200);

	await devTools.send('Network.clearBrowserCache');
	await page.context().setOffline(true);
	await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
	await page.goto('/more/library');
	await sees(page, 'Topics');
	assert.equal(await page.evaluate(() => window.askedToPersist), true);
	await tap(page, 'Today', 'tab');
	await submitCheckIn(page);
	await sees(page, 'Check-in done');

	// Every route is the same page, so its scripts need not run each time.
	await devTools.send('Emulation.setScriptExecutionDisabled', { value: true });
	const routes = readdirSync(inProject('app'), { recursive: true })
		.filter((file) => file.endsWith('.jsx') && !/[_+]/.test(file))
		.map((file) => `/${file.replace(/\(\w+\)\/|(index)?\.jsx/g, '').replace(/\[\w+\]/, '2026-11-10')}`);
	for (const route of routes)
		assert.ok((await page.goto(route, { waitUntil: 'commit' })).fromServiceWorker(), route);
	await devTools.send('Emulation.setScriptExecutionDisabled', { value: false });

	await page.context().setOffline(false);
	await page.goto('/');
	await eventually(async () => assert.equal((await her.download()).checkIns.length, 1));
	const kept = await page.evaluate(async () => {
		const lists = await Promise.all(
			(await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
		);
		return lists.flat().map(({ url }) => new URL(url).pathname);
	});
	assert.deepEqual(kept.filter((file) => !/^\/(_expo|assets)\//.test(file)).sort(), [
		'/favicon.ico',
		'/index.html',
		'/manifest.json',
		'/warm-up.js',
	]);
});

test('an update leaves a half-filled form alone, refuses a mixed release, and arrives whole at a reload', async () => {
	const page = await app.openPhone(WITH_WORKER);
	await isKept(page);
	await page.getByLabel('Email').fill('half.typed@');
	const showsVersion = (tab, isNext) =>
		eventually(async () => {
			const scripts = await scriptsOf(tab);
			assert.ok(
				scripts.length > 1 && scripts.every((name) => name.endsWith('next.js') === isNext),
				String(scripts),
			);
		});

	await release();
	const pageFile = path.join(webRoot, 'index.html');
	const nextPage = readFileSync(pageFile);
	cpSync(path.join(WEB_ROOT, 'index.html'), pageFile);
	assert.equal(await fetchUpdate(page), 'redundant');
	writeFileSync(pageFile, nextPage);
	await eventually(async () => assert.equal(await fetchUpdate(page), 'installed'));

	const secondTab = await page.context().newPage();
	await secondTab.goto('/');
	await secondTab.reload();
	await showsVersion(secondTab, false);
	await secondTab.close();
	assert.equal(await page.getByLabel('Email').inputValue(), 'half.typed@');

	await page.reload({ waitUntil: 'commit' });
	await sees(page, 'A steadier way');
	await showsVersion(page, true);
});
