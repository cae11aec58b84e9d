import { create } from 'axios';
import { ApiError } from '@/api/errors';

const TIMEOUT_MS = 20_000;

/** The client for calls that need no session. It resolves to the reply's body, or throws an `ApiError`. */
export function createPublicClient({ baseURL, usesCookie = false, adapter }) {
	const defaults = {
		baseURL,
		adapter,
		timeout: TIMEOUT_MS,
		withCredentials: usesCookie,
		headers: usesCookie ? { 'x-refresh-delivery': 'cookie' } : {},
	};
	// Made on the first call, so that a launch does not wait for axios to load.
	let http;

	return async function send(request) {
		http ??= create(defaults);
		const { status, data } = await http.request(request).catch((error) => {
			throw new ApiError(error.response);
		});
		if (status !== 204 && typeof data !== 'object') throw new ApiError();
		return data;
	};
}

/**
 * The client for one account. It refreshes once on a 401. When the server has ended the session, it calls
 * `onEnded` with "signed_out", "signed_out_elsewhere" or "account_deleted".
 * `inTurn(action)` makes browser tabs, which share one refresh token, renew it one at a time.
 */
export function createAccountClient({
	publicClient,
	userId,
	tokens,
	onEnded,
	inTurn = (action) => action(),
}) {
	let renewal = null;

	async function renewTokens() {
		const { refreshToken } = await tokens.read(userId);
		const renewed = await publicClient({ method: 'POST', url: '/auth/refresh', data: { refreshToken } });
		// Browser tabs share one cookie, and another account may have signed in since.
		if (renewed.userId !== userId) {
			throw new ApiError({ status: 401, data: { error: 'signed_out', message: 'Please sign in again.' } });
		}
		await tokens.save(userId, renewed);
		return renewed.token;
	}

	const freshToken = () => (renewal ??= inTurn(renewTokens).finally(() => (renewal = null)));

	async function sendSignedIn(request) {
		const sendWith = (token) => publicClient({ ...request, headers: { authorization: `Bearer ${token}` } });
		const { token } = await tokens.read(userId);
		if (!token) return sendWith(await freshToken());
		return sendWith(token).catch(async (error) => {
			if (error.status !== 401) throw error;
			return sendWith(await freshToken());
		});
	}

	return (request) =>
		sendSignedIn(request).catch((error) => {
			if (error.code === 'signed_out' || error.code === 'account_deleted')
				onEnded(error.details.clear ? 'signed_out_elsewhere' : error.code);
			throw error;
		});
}
