const TIMEOUT_MS = 8000;

/** A store's JSON reply, or null when its status is one of `absentOn`. Any other failure throws. */
export async function askStore(url, { absentOn = [], ...request }) {
	const reply = await fetch(url, { ...request, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
	const text = await reply.text();
	if (reply.ok) return JSON.parse(text || '{}');
	if (absentOn.includes(reply.status)) return null;
	throw Object.assign(new Error('The store refused the call.'), { code: `STORE_${reply.status}` });
}
