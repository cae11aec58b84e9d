import { matchCode, spendCode } from '../auth/codes.js';
import { mailCode } from '../auth/mailCode.js';
import { countAgainst, giveBack } from '../auth/rateLimits.js';
import { presentUser, withLockedUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { addressHash, hasAccount, setEmail } from './addresses.js';
import { journal } from './journal.js';
import { proofOf } from './putBack.js';

// The purpose names both addresses, so these codes sign nobody in and approve no other change.
function asksOf(request) {
	const { user, body } = request;
	const shared = { purpose: `change ${user.email} to ${body.email}`, client: request.clientAddress };
	return { currentCode: { ...shared, email: user.email }, newCode: { ...shared, email: body.email } };
}

/** Emails a code to each address. The reply does not tell whether the new one has an account. */
export async function mailChangeCodes(services, request) {
	const { user, body, log } = request;
	if (body.email === user.email)
		throw new Refusal(400, 'invalid', 'That is already your address.', { field: 'email' });

	const { currentCode, newCode } = asksOf(request);
	const name = 'confirmation code';
	await countAgainst(services, 'emailChangesPerAccount', user.id);
	const toCurrent = await mailCode(services, log, currentCode, {
		name,
		advice: `It moves your account to ${body.email}. If you did not ask for that, keep the code to yourself, and sign out your other devices in Settings.`,
	}).catch(async (error) => {
		// A request counts only once it has reached her inbox.
		await giveBack(services, [['emailChangesPerAccount', user.id]]);
		throw error;
	});
	const toNew = await mailCode(services, log, newCode, {
		name,
		advice: 'It moves your account to this address. If you did not ask for it, you can ignore this email.',
	});
	return { ...toCurrent, ...toNew };
}

// Not a 401, which a client takes for a lapsed session.
const wrongCode = (field, message = 'This code is wrong or has expired.') =>
	new Refusal(400, 'wrong_code', message, { field });

/** Moves her account to a new address. A mistake in one code spends neither. */
export async function changeEmail(services, request) {
	const { db, now } = services;
	const { user, body, log } = request;
	const matches = new Map();
	for (const [field, ask] of Object.entries(asksOf(request))) {
		const match = await matchCode(services, ask, body[field]).catch((error) => {
			throw error.code === 'wrong_code' ? wrongCode(field, error.message) : error;
		});
		if (!match) throw wrongCode(field);
		matches.set(field, match);
	}

	const { at, ...reply } = await withLockedUser(db, user.id, async (trx, locked) => {
		for (const [field, match] of matches) if (!(await spendCode(trx, match))) throw wrongCode(field);
		const change = { email: body.email, at: Math.max(now(), Number(locked.email_changed_at) + 1) };
		const isFree = !(await hasAccount({ ...services, db: trx }, body.email));
		const changed = isFree && (await setEmail(trx, user.id, change));
		if (!changed) {
			throw new Refusal(
				409,
				'email_taken',
				'That address already has an Evenkeel account. Use another, or sign in with it and delete that account first.',
			);
		}
		const proof = await proofOf(services, trx, user.id, change);
		return { at: change.at, user: presentUser(changed, now()), proof };
	});
	journal(log, 'changedEmail', user.id, at, addressHash(services, body.email));
	return reply;
}
