import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sees, startApp, tap } from '../support/browser.js';

const app = await startApp();

test('served over plain HTTP under a public name, the app says why it will not open', async () => {
	const page = await app.openPhone();
	// The name never reaches a network: its requests are answered from the local server.
	const origin = 'http://evenkeel.test';
	await page.route(`${origin}/**`, async (route) => {
		const response = await route.fetch({ url: route.request().url().replace(origin, app.backend.url) });
		await route.fulfill({ body: await response.body(), contentType: response.headers()['content-type'] });
	});
	await page.goto(origin);
	await tap(page, 'Try again');
	await sees(page, 'a connection that is not encrypted');
	assert.equal(await page.getByLabel('Email').count(), 0);
	await page.unrouteAll({ behavior: 'ignoreErrors' });
});
