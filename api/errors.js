const UNREACHABLE = 'Evenkeel could not reach its server. Check your connection and try again.';

/** A failed call, with a message written for her. `code` is the server's, or "unreachable". */
export class ApiError extends Error {
	constructor(response) {
		// A proxy or a hotel's sign-in page can answer with any status. Only our own replies are believed.
		const {
			error: code,
			message,
			...details
		} = typeof response?.data?.error === 'string' ? response.data : {};
		super(message ?? UNREACHABLE);
		Object.assign(this, {
			code: code ?? 'unreachable',
			status: code && response.status,
			details,
			isForHer: true,
		});
	}
}
