import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { purchaseServices, purchaseSettings } from '@evenkeel/server/purchases/settings';
import * as z from 'zod';
import { startBackend } from './backend.js';

/** Makes `inFolder(name)`, a path in a folder that lasts for one test file. */
export function scratchFolder() {
	const folder = mkdtempSync(path.join(tmpdir(), 'evenkeel-'));
	after(() => rmSync(folder, { recursive: true }));
	return (name = '') => path.join(folder, name);
}

/** The server with production's verifiers, and every store address pointing at `storeApi` on loopback. */
export async function startBackendWithStore(storeApi, settingsFor) {
	const url = await storeApi.listen({ port: 0, host: '127.0.0.1' });
	const addresses = { APPLE_API_URL: url, APPLE_SANDBOX_API_URL: url, GOOGLE_API_URL: url };
	const servicesWith = (changes) =>
		purchaseServices(z.object(purchaseSettings).parse({ ...settingsFor(url), ...changes, ...addresses }));
	const backend = await startBackend(servicesWith());
	after(() => Promise.all([backend.close(), storeApi.close()]));
	return { backend, servicesWith };
}
