#!/usr/bin/env node
import { startLocalBackend } from './local-backend.js';
import { buildWebIfStale, WEB_ROOT } from './web-build.js';

try {
	await buildWebIfStale();
	await startLocalBackend({ webRoot: WEB_ROOT });
} catch (error) {
	console.error(
		error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Set PORT to a free one.` : error.message,
	);
	process.exit(1);
}
