import { randomInt } from 'node:crypto';

export const CODE_MINUTES = 10;
const ATTEMPTS = 5;

/** Makes a sign-in code for an address, in place of any earlier one. Only hashes are stored. */
export async function issueCode({ db, keys, now }, email) {
	const code = String(randomInt(1_000_000)).padStart(6, '0');
	const fresh = {
		code_hash: keys.hash('code', `${email}:${code}`),
		attempts: 0,
		expires_at: new Date(now() + CODE_MINUTES * 60_000),
	};
	await db
		.insertInto('sign_in_codes')
		.values({ email_hash: keys.hash('email', email), ...fresh })
		.onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
		.execute();
	return code;
}

/** Whether this is the address's live code. Every try spends an attempt, and a right one spends the code. */
export async function redeemCode({ db, keys, now }, email, code) {
	const emailHash = keys.hash('email', email);
	const { numUpdatedRows } = await db
		.updateTable('sign_in_codes')
		.set((column) => ({ attempts: column('attempts', '+', 1) }))
		.where('email_hash', '=', emailHash)
		.where('attempts', '<', ATTEMPTS)
		.where('expires_at', '>', new Date(now()))
		.executeTakeFirst();
	if (!numUpdatedRows) return false;

	const { numDeletedRows } = await db
		.deleteFrom('sign_in_codes')
		.where('email_hash', '=', emailHash)
		.where('code_hash', '=', keys.hash('code', `${email}:${code}`))
		.executeTakeFirst();
	return numDeletedRows > 0;
}
