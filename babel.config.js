module.exports = (api) => {
	// Jest asks for this in place of Metro's inlineRequires.
	const lazyImports = api.caller((caller) => caller?.importsLazily) ? () => true : undefined;
	return {
		presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports }], 'nativewind/babel'],
	};
};
