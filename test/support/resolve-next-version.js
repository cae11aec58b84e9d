/** Gives a module that is imported with "?next" its own copies of the project's modules. */
export async function resolve(specifier, context, nextResolve) {
	const found = await nextResolve(specifier, context);
	const isOurs = found.url.startsWith('file:') && !found.url.includes('/node_modules/');
	return isOurs && context.parentURL?.endsWith('?next') ? { ...found, url: `${found.url}?next` } : found;
}
