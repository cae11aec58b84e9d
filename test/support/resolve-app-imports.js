/** Lets Node load the app's React-free modules (store/, api/) by the "@/" names that Metro uses. */
export function resolve(specifier, context, nextResolve) {
	if (!specifier.startsWith('@/')) return nextResolve(specifier, context);
	return {
		url: new URL(`../../${specifier.slice(2)}.js`, import.meta.url).href,
		format: 'module',
		shortCircuit: true,
	};
}
