const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// What each folder may import besides itself. dev/, test/ and bench/ may import anything.
const MAY_IMPORT = {
	app: ['components', 'hooks', 'lib', 'constants', 'core'],
	components: ['hooks', 'services', 'lib', 'constants', 'core'],
	hooks: ['services', 'store', 'api', 'device', 'lib', 'constants', 'core'],
	services: ['store', 'api', 'device', 'lib', 'constants', 'core'],
	store: ['core'],
	api: ['core'],
	device: ['lib', 'constants', 'core'],
	lib: ['constants', 'core'],
	constants: [],
	core: [],
	server: ['core'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'test', 'bench'];

const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
	target,
	from: FOLDERS.filter((folder) => folder !== target && !allowed.includes(folder)),
}));

// What Node and browsers have, and React Native 0.86's Hermes does not.
const NOT_IN_HERMES = [
	'MemberExpression[property.name=/^(toSorted|fromAsync|formatRange)$/]',
	'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
	'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
	'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
	'MemberExpression[object.callee.property.name="matchAll"][property.name!="next"]',
	'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes, which runs the app on a phone, does not have this.' }));

const NOT_IN_A_BROWSERS_VIEW = [
	'[name.name="onLayout"]',
	'[name.name="style"] > * > ArrayExpression',
	'[name.name="style"] Property[key.name=/(Horizontal|Vertical|^transform|^lineHeight)$/]',
].map((attribute) => ({
	selector: `JSXOpeningElement[name.name=/^(View|Text|Pressable)$/] > JSXAttribute${attribute}`,
	message: 'In a browser this is a plain element, which takes only CSS. Use a MeasuredView.',
}));

// In place of all 1,200 of a browser's, which the import rules would serialise again for every import.
const BROWSER_GLOBALS = [
	'addEventListener',
	'caches',
	'cancelAnimationFrame',
	'cancelIdleCallback',
	'document',
	'getComputedStyle',
	'IDBObjectStore',
	'indexedDB',
	'KeyboardEvent',
	'MutationObserver',
	'Range',
	'requestAnimationFrame',
	'requestIdleCallback',
	'ResizeObserver',
	'self',
	'window',
];
const GLOBALS = {
	...globals.node,
	...Object.fromEntries([...BROWSER_GLOBALS, '__DEV__'].map((name) => [name, 'readonly'])),
};

const withoutGlobals = (config) => ({
	...config,
	languageOptions: { ...config.languageOptions, globals: {} },
});

module.exports = defineConfig([
	{ ignores: ['.build/', '.data/', '.expo/', 'dist/', 'android/', 'ios/'] },
	expo.map(withoutGlobals),
	{
		languageOptions: { ecmaVersion: 'latest', globals: GLOBALS },
		// This resolver reads the "@/" paths in jsconfig.json. It checks no types.
		settings: {
			'import/resolver': { typescript: { project: './jsconfig.json' } },
			// Parsing every imported package would take most of the run.
			'import/ignore': ['/node_modules/'],
		},
		rules: {
			'import/named': 'error',
			'import/no-cycle': ['error', { ignoreExternal: true }],
			// The web build copies each export once.
			'import/no-mutable-exports': 'error',
			'import/no-named-as-default-member': 'off',
			'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
		},
	},
	{
		ignores: ['*.config.js', '{server,dev,test,bench,plugins}/**', '**/__tests__/**'],
		rules: { 'no-restricted-globals': ['error', 'Buffer', '__dirname', '__filename'] },
	},
	{
		files: ['{app,components}/**'],
		ignores: ['components/ui/{elements,elements.web,pressable}.jsx'],
		rules: {
			'no-restricted-imports': [
				'error',
				{
					name: 'react-native',
					importNames: ['Pressable', 'TouchableOpacity'],
					message: 'Use components/ui/pressable, which takes a double tap once.',
				},
				{
					name: '@/components/ui/elements',
					importNames: ['Pressable'],
					message: 'Use components/ui/pressable, which takes a double tap once.',
				},
				{ name: 'react-native', importNames: ['Text', 'View'], message: 'Use components/ui/elements.' },
			],
		},
	},
	{
		files: [`{${Object.keys(MAY_IMPORT)}}/**`],
		ignores: ['server/**', '**/__tests__/**', '**/*.web.*'],
		rules: { 'no-restricted-syntax': ['error', ...NOT_IN_HERMES, ...NOT_IN_A_BROWSERS_VIEW] },
	},
	{ files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
	{ files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
