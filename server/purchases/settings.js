import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { createAppleStore } from './apple/createAppleStore.js';
import { createGoogleStore } from './google/createGoogleStore.js';

const APPLE = [
	'APPLE_BUNDLE_ID',
	'APPLE_ROOT_CERTIFICATE_FILE',
	'APPLE_ISSUER_ID',
	'APPLE_KEY_ID',
	'APPLE_PRIVATE_KEY_FILE',
];
const GOOGLE = ['GOOGLE_PACKAGE_NAME', 'GOOGLE_SERVICE_ACCOUNT_FILE'];

/** The zod shape of the environment variables that turn the stores on. */
export const purchaseSettings = {
	...Object.fromEntries([...APPLE, ...GOOGLE].map((name) => [name, z.string().optional()])),
	APPLE_API_URL: z.url().default('https://api.storekit.apple.com'),
	APPLE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
	GOOGLE_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
	GOOGLE_NOTIFICATION_SECRET: z
		.string()
		.min(32, 'must be a random secret of 32 characters or more.')
		.optional(),
	ACCEPT_TEST_PURCHASES: z.stringbool().optional(),
};

// A store that was half set up would take her money and refuse her token.
function isTurnedOn(settings, names) {
	const missing = names.filter((name) => !settings[name]);
	if (missing.length > 0 && missing.length < names.length)
		throw new Error(`A store is only partly set up. Also set: ${missing.join(', ')}.`);
	return missing.length === 0;
}

function fromFile(settings, name, parse) {
	try {
		return parse(readFileSync(settings[name]));
	} catch {
		// The cause is left out, since a parser's message can quote the key.
		throw new Error(`${name} names a file that is missing or of the wrong kind: ${settings[name]}`);
	}
}

const appleStore = (settings) =>
	createAppleStore({
		bundleId: settings.APPLE_BUNDLE_ID,
		root: fromFile(settings, 'APPLE_ROOT_CERTIFICATE_FILE', (bytes) => new X509Certificate(bytes)),
		issuerId: settings.APPLE_ISSUER_ID,
		keyId: settings.APPLE_KEY_ID,
		privateKey: fromFile(settings, 'APPLE_PRIVATE_KEY_FILE', createPrivateKey),
		apiUrls: {
			Production: settings.APPLE_API_URL,
			// App Review buys in the sandbox, against the production server.
			Sandbox: settings.ACCEPT_TEST_PURCHASES === false ? undefined : settings.APPLE_SANDBOX_API_URL,
		},
	});

const serviceAccountSchema = z.object({
	client_email: z.string(),
	private_key: z.string(),
	token_uri: z.url(),
});

const googleStore = (settings) =>
	createGoogleStore({
		packageName: settings.GOOGLE_PACKAGE_NAME,
		serviceAccount: fromFile(settings, 'GOOGLE_SERVICE_ACCOUNT_FILE', (bytes) =>
			serviceAccountSchema.parse(JSON.parse(bytes)),
		),
		apiUrl: settings.GOOGLE_API_URL,
		acceptsTests: settings.ACCEPT_TEST_PURCHASES,
	});

/** The options for `buildServer`, from parsed settings. With no store set up, every token is refused. */
export function purchaseServices(settings) {
	const stores = [];
	if (isTurnedOn(settings, APPLE)) stores.push(appleStore(settings));
	if (isTurnedOn(settings, GOOGLE)) stores.push(googleStore(settings));
	return { stores, googleNotificationSecret: settings.GOOGLE_NOTIFICATION_SECRET };
}
