import { sql } from 'kysely';
import { Refusal } from '../http/refusal.js';

// A client can be a whole mobile network behind one address, so its limits are wide.
export const RATE_LIMITS = {
	codesPerAddress: { most: 6, minutes: 15 },
	codesPerAddressDaily: { most: 20, minutes: 24 * 60 },
	codesPerClient: { most: 200, minutes: 15 },
	answersPerClient: { most: 400, minutes: 15 },
};

/** Counts one use of a limit in the database, so that it holds across processes, and refuses past it. */
export async function countAgainst({ db, keys, now, rateLimits }, name, subject) {
	const { most, minutes } = rateLimits[name];
	const hasLapsed = sql`rate_limits.expires_at <= ${new Date(now())}`;
	const { count, expires_at: resetsAt } = await db
		.insertInto('rate_limits')
		.values({
			subject_hash: keys.hash('limit', subject),
			name,
			count: 1,
			expires_at: new Date(now() + minutes * 60_000),
		})
		.onConflict((conflict) =>
			conflict.columns(['subject_hash', 'name']).doUpdateSet({
				count: sql`case when ${hasLapsed} then 1 else rate_limits.count + 1 end`,
				expires_at: sql`case when ${hasLapsed} then excluded.expires_at else rate_limits.expires_at end`,
			}),
		)
		.returning(['count', 'expires_at'])
		.executeTakeFirstOrThrow();

	if (count > most) {
		const wait = Math.ceil((resetsAt - now()) / 60_000);
		const when = new Intl.RelativeTimeFormat('en').format(
			...(wait > 90 ? [Math.ceil(wait / 60), 'hour'] : [wait, 'minute']),
		);
		throw new Refusal(429, 'rate_limited', `That is too many tries. Please try again ${when}.`, { resetsAt });
	}
}
