import healthServices from './sources/healthServices.js';
import medlinePlus from './sources/medlinePlus.js';
import others from './sources/others.js';

export const SOURCES = Object.fromEntries(
	Object.entries({ ...healthServices, ...medlinePlus, ...others }).map(([key, [publisher, title, url]]) => [
		key,
		{ publisher, title, url },
	]),
);

/** The sources with these keys, once each. */
export const sourcesNamed = (keys) => [...new Set(keys)].map((key) => SOURCES[key]);
