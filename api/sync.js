import { ApiError } from '@/api/errors';

export function syncTransport(client) {
	// A proxy can answer 200 with JSON of its own, which must not pass for the server's word.
	async function send(request) {
		const reply = await client({ url: '/sync', ...request });
		if (typeof reply?.seen !== 'string') throw new ApiError();
		return reply;
	}

	return {
		pull: (since, seen, bytes) => send({ method: 'GET', params: { since, seen, bytes } }),
		push: (upload, seen) => send({ method: 'POST', params: { seen }, data: upload }),
	};
}
