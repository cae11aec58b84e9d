import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { WEB_ROOT } from '../../dev/web-build.js';
import { OTHER_ROUTES, sees, startApp, tap } from '../support/browser.js';
import { inspect } from '../support/inspect.js';
import { recentCheckIns } from '../support/paying.js';

const app = await startApp();

test('the script that comes before the first screen is sent compressed', async () => {
	const [, script] = /<script src="([^"]+)"/.exec(readFileSync(`${WEB_ROOT}/index.html`, 'utf8'));
	for (const encoding of ['gzip', 'br']) {
		const request = { method: 'HEAD', headers: { 'accept-encoding': encoding } };
		const { headers } = await fetch(app.backend.url + script, request);
		assert.equal(headers.get('content-encoding'), encoding);
	}
});

test('screens that are first opened offline need no file from the server', async () => {
	const { page } = await app.openDiary({ checkIns: recentCheckIns(7) });
	await page.context().setOffline(true);
	const wanted = [];
	page.on('requestfailed', (request) => {
		if (/\/(assets|_expo)\//.test(request.url())) wanted.push(request.url());
	});

	async function visit(row, text, way = 'Back') {
		await tap(page, row);
		await sees(page, text);
		await tap(page, way);
	}

	await visit('Start cooldown', /breath/i, 'Exit cooldown');
	await tap(page, /Calendar/, 'tab');
	await visit(/^Periods and cycles/, 'No periods logged', 'Close');
	await tap(page, /Patterns/, 'tab');
	await sees(page, 'What went together');
	await tap(page, /Ask/, 'tab');
	await sees(page, 'What is on your mind?');
	await tap(page, /More/, 'tab');
	await visit(/^Reports/, 'No reports yet');
	await visit(/^Treatments/, 'Add a treatment');
	await visit(/^Library/, 'Topics');
	await visit(/^Plan/, 'Plan & purchases');
	await tap(page, /^Settings/);
	await visit('Export your data', 'Full backup');
	await visit('Import or restore', 'Choose a file');
	assert.deepEqual(wanted, []);
});

test('a route whose code did not arrive says so, and opens on trying again', async () => {
	const { page } = await app.openDiary();
	await page.route(OTHER_ROUTES, (route) => route.abort());
	await page.reload();
	await tap(page, /^Log hot flash/);
	await sees(page, '1 logged today');
	await tap(page, /Calendar/, 'tab');
	await sees(page, 'This page has not finished downloading');
	await inspect(page, 'route-not-downloaded');

	await page.unroute(OTHER_ROUTES);
	await tap(page, 'Try again');
	await sees(page, 'Periods and cycles');
});
