import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { inProject } from './paths.js';

const NOT_FOR_THE_APP = /^(icons\/|metadata\.json|robots\.txt|service-worker\.js)|\.(br|gz|map)$/;
const NAMED_BY_CONTENT = /^(_expo|assets)\//;

// `integrity` fails an install that meets another version's file, as it can in the middle of a release.
// A file that is named by its content needs no `revision`, and then comes from the browser's cache.
function entryFor(folder, name) {
	const hash = createHash('sha256')
		.update(readFileSync(path.join(folder, name)))
		.digest('base64');
	return {
		url: `/${name}`,
		revision: NAMED_BY_CONTENT.test(name) ? null : hash,
		integrity: `sha256-${hash}`,
	};
}

/** Writes the service worker that keeps a finished web build for use offline. */
export async function writeServiceWorker(folder) {
	const files = readdirSync(folder, { recursive: true })
		.map((name) => name.replaceAll(path.sep, '/'))
		.filter((name) => !NOT_FOR_THE_APP.test(name) && statSync(path.join(folder, name)).isFile())
		.sort();
	await build({
		entryPoints: [inProject('device/serviceWorker.js')],
		outfile: path.join(folder, 'service-worker.js'),
		bundle: true,
		minify: true,
		define: { 'self.APP_FILES': JSON.stringify(files.map((name) => entryFor(folder, name))) },
	});
}
