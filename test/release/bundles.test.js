import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { runExpo } from '../../dev/expo.js';
import { inProject } from '../../dev/paths.js';
import { SAMPLE_EMAIL } from '../../dev/sample-account.js';
import { scratchFolder } from '../support/stores.js';

const PLATFORMS = ['android', 'ios', 'web'];
const DEVELOPMENT_ONLY = ['stand-in-store', 'standInStore', 'failReports', 'Sign-in code for', SAMPLE_EMAIL];

const NOT_FOR_PHONES =
	/react-native-(reanimated|worklets)|expo-symbols|material-symbols|jetpack-compose\/index|zod\/v4\/locales\/(?!en\.)|classifier\/weights/;

const filesIn = (folder) =>
	readdirSync(folder, { recursive: true, withFileTypes: true })
		.filter((entry) => entry.isFile())
		.map(({ parentPath, name }) => `${parentPath}/${name}`);

function textsIn(files) {
	const contents = files.map((file) => readFileSync(file));
	return DEVELOPMENT_ONLY.filter((text) => contents.some((content) => content.includes(text)));
}

const output = scratchFolder()('release');
// Compiling shows that Hermes can read every module. It has no compiler for Linux on Arm.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
await runExpo(['export', '--platform', 'all', '--source-maps', ...flags, '--output-dir', output], {
	APP_VARIANT: '',
	API_URL: 'https://api.example.com',
});

test('the texts that are searched for are the ones that dev/ uses', () => {
	assert.deepEqual(textsIn(filesIn(inProject('dev'))), DEVELOPMENT_ONLY);
});

test('no released file holds a stand-in or a test login', () => {
	assert.deepEqual(textsIn(filesIn(output)), []);
});

/** The source of each module in a platform's bundles, by its path. */
function modulesOf(platform) {
	const maps = filesIn(`${output}/_expo/static/js/${platform}`)
		.filter((file) => file.endsWith('.map'))
		.map((file) => JSON.parse(readFileSync(file)));
	return new Map(
		maps.flatMap(({ sources, sourcesContent }) =>
			sources.map((path, index) => [path, sourcesContent[index]]),
		),
	);
}

for (const platform of PLATFORMS) {
	test(`the ${platform} bundle has the Billing interface, and no module from dev/, test/, bench/ or server/`, () => {
		const sources = [...modulesOf(platform).keys()];
		assert.ok(sources.includes('/device/billing.js'));
		assert.deepEqual(
			sources.filter((source) => /^\/(dev|test|bench|server)\//.test(source)),
			[],
		);
	});
}

for (const platform of ['android', 'ios']) {
	test(`the ${platform} bundle leaves out what a phone does not use, and nothing in it asks for that`, () => {
		const modules = [...modulesOf(platform)];
		const pathsWith = (path, source = /^/) =>
			modules.filter(([name, text]) => path.test(name) && source.test(text)).map(([name]) => name);
		assert.deepEqual(pathsWith(NOT_FOR_PHONES), []);
		assert.deepEqual(pathsWith(/^\/(app|components)\//, /Stack\.Toolbar|native-tabs|reanimated/), []);

		const styles = /react-native-css-interop\/\.cache\//;
		assert.equal(pathsWith(styles, /bg-primary/).length, 1);
		assert.deepEqual(pathsWith(styles, /transition|animation|keyframes/), []);
	});
}
