import { runExpo } from './expo.js';
import { startLocalBackend } from './local-backend.js';

const { url } = await startLocalBackend({
	host: process.env.DEV_HOST,
	webOrigins: ['http://localhost:8081'],
});
await runExpo(['start', ...process.argv.slice(2)], {
	APP_VARIANT: 'demo',
	API_URL: url.replace('127.0.0.1', 'localhost'),
});
