/** Deletes sign-in codes, rate counts and sessions that have lapsed. Any process may run it, at any time. */
export async function forgetExpired({ db, now }) {
	for (const table of ['sign_in_codes', 'rate_limits', 'sessions'])
		await db.deleteFrom(table).where('expires_at', '<=', new Date(now())).execute();
}
