import { router } from 'expo-router';

/** Makes the function that opens a record on a route. */
export const opener =
	(pathname) =>
	({ id }, params) =>
		router.navigate({ pathname, params: { id, ...params } });
