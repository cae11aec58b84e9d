/** Runs one IndexedDB call, such as `get` or `put`, on the web app's own storage. */
export const onStorage = (page, method, ...args) =>
	page.evaluate(
		async (call) => {
			const result = (request) =>
				new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
			const database = await result(indexedDB.open('evenkeel'));
			return result(
				database
					.transaction('values', 'readwrite')
					.objectStore('values')
					[call.method](...call.args),
			);
		},
		{ method, args },
	);

export const keyOf = (her, name) => `evenkeel:${her.user.id}:${name}`;
