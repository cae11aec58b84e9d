const UNUSED_PACKAGES = require('./unused.config');

const UNTRANSPILED = ['@rn-primitives', '@sindresorhus', '@zip.js', 'saxen'];

// The tests of whatever differs on an iPhone. Android runs them all.
const ALSO_ON_IOS = [
	'controls',
	'cooldown',
	'expo-go',
	'online',
	'plan',
	'privacy',
	'reminders',
	'screen-reader',
	'sleep',
];

function projectFor(platform) {
	const [packages, ...others] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
	// As Metro calls Babel. Without this, Jest skips the React Compiler and misses what it changes.
	const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform, supportsReactCompiler: true };
	const babel = (options) => [
		'babel-jest',
		{ caller: { ...caller, ...options }, plugins: ['@babel/plugin-transform-dynamic-import'] },
	];
	const names = platform === 'ios' ? `@(${ALSO_ON_IOS.join('|')})` : '*';
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: [`<rootDir>/test/native/${names}.test?(.${platform}).js?(x)`],
		setupFiles: ['<rootDir>/test/native/support/setup.js'],
		transform: {
			'/node_modules/.+\\.[jt]sx?$': babel({ importsLazily: true, isNodeModule: true }),
			'/test/native/.+\\.jsx?$': babel(),
			'\\.jsx?$': babel({ importsLazily: true }),
		},
		transformIgnorePatterns: [packages.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...others],
		moduleNameMapper: {
			// zip.js offers this file only to `import`.
			'^@zip.js/zip.js/lib/zip-core.js$': '<rootDir>/node_modules/@zip.js/zip.js/lib/zip-core-wasm.js',
			'\\.css$': '<rootDir>/test/native/support/empty.js',
			[`^(${UNUSED_PACKAGES.join('|')})$`]: '<rootDir>/test/native/support/empty.js',
			'^@/(.*)$': '<rootDir>/$1',
		},
		modulePathIgnorePatterns: ['<rootDir>/.build/'],
	};
}

module.exports = { watchman: false, testTimeout: 120_000, projects: ['android', 'ios'].map(projectFor) };
