import { sql } from 'kysely';
import { createQueues } from '../createQueues.js';
import { Refusal } from '../http/refusal.js';

const DAY = 24 * 60;

// A client can be a whole mobile network behind one address, so its limits are wide.
// An asker is one client that asks about one email address.
export const RATE_LIMITS = {
	mailsPerAsker: { most: 6, minutes: DAY },
	mailsPerAddress: { most: 24, minutes: DAY },
	mailsPerCode: { most: 1, minutes: 60 },
	mailsPastClientLimit: { most: 1, minutes: 60 },
	codesPerClient: { most: 200, minutes: 15 },
	guessesPerAsker: { most: 10, minutes: DAY },
	guessesPerAddress: { most: 100, minutes: 7 * DAY },
	guessesPerClient: { most: 400, minutes: 15 },
	emailChangesPerAccount: { most: 10, minutes: 60 },
};

// Every call for a code is counted first, so this keeps a flood of them from filling the pool.
const counts = createQueues(2);
const inTurn = (statement) => counts.run('everyone', statement);

const keyOf = ({ keys }, [name, subject, part]) => ({
	subject_hash: keys.hash('limit', subject),
	name: part ? `${name}:${keys.hash('limit part', part)}` : name,
});

/** Counts in the database, so that a limit holds across processes. Resolves to whether there was room. */
async function take(services, use) {
	const { db, now, rateLimits } = services;
	const [name, subject] = use;
	// A proxy that names no client must not put everyone under one count.
	if (subject === null) return true;
	const { most, minutes } = rateLimits[name];
	const hasLapsed = sql`rate_limits.expires_at <= ${new Date(now())}`;
	const count = db
		.insertInto('rate_limits')
		.values({ ...keyOf(services, use), count: 1, expires_at: new Date(now() + minutes * 60_000) })
		.onConflict((conflict) =>
			conflict
				.columns(['subject_hash', 'name'])
				.doUpdateSet({
					count: sql`case when ${hasLapsed} then 1 else rate_limits.count + 1 end`,
					expires_at: sql`case when ${hasLapsed} then excluded.expires_at else rate_limits.expires_at end`,
				})
				.where(sql`(${hasLapsed} or rate_limits.count < ${most}::float8)`),
		)
		.returning('count');
	return Boolean(await inTurn(() => count.executeTakeFirst()));
}

/** Uncounts uses that turned out not to count. */
export async function giveBack(services, uses) {
	for (const use of uses) {
		const uncount = services.db
			.updateTable('rate_limits')
			.set({ count: sql`greatest(count - 1, 0)` })
			.where((row) => row.and(keyOf(services, use)));
		await inTurn(() => uncount.execute());
	}
}

/**
 * Counts one use of each limit, or of none if any is spent.
 * @param {[name: string, subject: string, part?: string][]} uses A `part` has a count of its own under its subject.
 * @returns {Promise<Array | null>} the uses, for `giveBack`, or null
 */
export async function takeAll(services, uses) {
	for (const [index, use] of uses.entries()) {
		if (await take(services, use)) continue;
		await giveBack(services, uses.slice(0, index));
		return null;
	}
	return uses;
}

/** Counts one use of a limit, and refuses past it. */
export async function countAgainst(services, name, subject) {
	if (await take(services, [name, subject])) return;
	const { expires_at: resetsAt } = await services.db
		.selectFrom('rate_limits')
		.select('expires_at')
		.where((row) => row.and(keyOf(services, [name, subject])))
		.executeTakeFirstOrThrow();
	const wait = Math.ceil((resetsAt - services.now()) / 60_000);
	const when = new Intl.RelativeTimeFormat('en').format(wait, 'minute');
	throw new Refusal(429, 'rate_limited', `That is too many tries. Please try again ${when}.`, { resetsAt });
}
