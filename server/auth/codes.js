// Every email holds a code in two lengths. Wrong guesses can switch the short one off, which keeps guessing hopeless.
// The long one is too long to guess, so it needs no limit, and nobody else can use up her tries.
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { CODE_MINUTES } from '@evenkeel/core/signInCodes';
import { sql } from 'kysely';
import { Refusal } from '../http/refusal.js';
import { giveBack, takeAll } from './rateLimits.js';

const SHORT = 6;
const LONG = 16;

/** @typedef {{ email: string, purpose: string, client: string }} Ask What a code is for, and who is asking. */

const keyOf = ({ keys }, { email, purpose }) => ({
	email_hash: keys.hash('email', email),
	purpose_hash: keys.hash('purpose', purpose),
});

const expiry = ({ now }) => new Date(now() + CODE_MINUTES * 60_000);

// Worked out with the server's secret, so the database holds no code.
function digitsOf({ keys }, seed, length) {
	const hash = Buffer.from(keys.hash(`code of ${length}`, seed), 'base64url');
	return String(BigInt(`0x${hash.toString('hex')}`) % 10n ** BigInt(length)).padStart(length, '0');
}

/** The address's live code, or else a new one. Asking again never replaces the code that she is about to type. */
export async function openCode(services, ask) {
	const ifLapsed = (column) =>
		sql`case when sign_in_codes.expires_at <= ${new Date(services.now())}
			then ${sql.ref(`excluded.${column}`)} else ${sql.ref(`sign_in_codes.${column}`)} end`;
	const { seed } = await services.db
		.insertInto('sign_in_codes')
		.values({
			...keyOf(services, ask),
			seed: randomBytes(32).toString('base64url'),
			expires_at: expiry(services),
		})
		.onConflict((conflict) =>
			conflict
				.columns(['email_hash', 'purpose_hash'])
				.doUpdateSet({ seed: ifLapsed('seed'), expires_at: ifLapsed('expires_at') }),
		)
		.returning('seed')
		.executeTakeFirstOrThrow();
	return { seed, short: digitsOf(services, seed, SHORT), long: digitsOf(services, seed, LONG) };
}

/** Gives the address's unused code its full life again. */
export const prolongCode = (services, ask) =>
	services.db
		.updateTable('sign_in_codes')
		.set({ expires_at: expiry(services) })
		.where((row) => row.and(keyOf(services, ask)))
		.execute();

const longCodeNeeded = () =>
	new Refusal(
		401,
		'wrong_code',
		'Too many wrong codes have been tried for this address. Enter the long code from the same email.',
		{ needsLongCode: true },
	);

/** Resolves to a match for `spendCode` if the answer is the live code, and otherwise to null. */
export async function matchCode(services, ask, answer) {
	// Counted first, so that guesses sent at once cannot pass the limit, and no reply tells whether there is a code.
	const limits = [
		['guessesPerClient', ask.client],
		['guessesPerAsker', ask.email, ask.client],
		['guessesPerAddress', ask.email],
	];
	const guess = await takeAll(services, answer.length === LONG ? [] : limits);
	if (!guess) throw longCodeNeeded();

	const live = await services.db
		.selectFrom('sign_in_codes')
		.select(['email_hash', 'purpose_hash', 'seed'])
		.where((row) => row.and(keyOf(services, ask)))
		.where('expires_at', '>', new Date(services.now()))
		.executeTakeFirst();
	if (!live) return null;

	const right = digitsOf(services, live.seed, answer.length === LONG ? LONG : SHORT);
	if (!timingSafeEqual(Buffer.from(answer), Buffer.from(right))) return null;
	await giveBack(services, guess);
	return live;
}

/** True for exactly one caller. */
export async function spendCode(db, match) {
	const { numDeletedRows } = await db
		.deleteFrom('sign_in_codes')
		.where((row) => row.and(match))
		.executeTakeFirst();
	return numDeletedRows > 0;
}
