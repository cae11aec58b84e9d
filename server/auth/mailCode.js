import { setTimeout } from 'node:timers/promises';
import { CODE_MINUTES } from '@evenkeel/core/signInCodes';
import { hasAccount } from '../account/addresses.js';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { openCode, prolongCode } from './codes.js';
import { countAgainst, giveBack, takeAll } from './rateLimits.js';

const SIGN_IN_MAIL = {
	name: 'sign-in code',
	advice: 'If you did not ask for it, you can ignore this email.',
};

const ACCOUNTS_ONLY_REPLY_MS = 500;

const textOf = ({ name, advice }, { short, long }) =>
	[
		`Your ${name} is ${short}.`,
		`It works once, for ${CODE_MINUTES} minutes. ${advice}`,
		`If Evenkeel asks for the long code, enter:\n${long.match(/\d{4}/g).join(' ')}`,
	].join('\n\n');

/** An email that cannot be sent gives back the `uses` of limits that it took. */
async function send(services, log, { to, wording, code, uses }) {
	try {
		await services.mailer.send({ to, subject: `Your Evenkeel ${wording.name}`, text: textOf(wording, code) });
	} catch (error) {
		log.error({ fault: describeFault(error) }, 'mail failed');
		await giveBack(services, uses);
		throw new Refusal(503, 'mail_failed', 'We could not send the email just now. Please try again.');
	}
}

/**
 * Emails the address's code. Past the address's limits nothing is refused: the code in her latest email is made to
 * work again, and it is sent once more only if that email is an hour old.
 * @param {import('./codes.js').Ask} ask
 * @param {{ name: string, advice: string }} wording
 */
export async function mailCode(services, log, ask, wording) {
	const { email, client } = ask;
	const clientUse = ['codesPerClient', client];
	await countAgainst(services, ...clientUse);

	const room = await takeAll(services, [
		['mailsPerAsker', email, client],
		['mailsPerAddress', email],
	]);
	if (!room) await prolongCode(services, ask);
	const code = await openCode(services, ask);
	const due = await takeAll(services, [['mailsPerCode', email, code.seed]]);
	if (!room && !due) {
		await giveBack(services, [clientUse]);
		return { sent: true, earlier: true };
	}

	await send(services, log, { to: email, wording, code, uses: [clientUse, ...(room ?? []), ...(due ?? [])] });
	await prolongCode(services, ask);
	return { sent: true };
}

// It has a count of its own, because a change to the others would show in later replies.
async function mailIfAccount(services, log, ask) {
	await prolongCode(services, ask);
	if (!(await hasAccount(services, ask.email))) return;
	const code = await openCode(services, ask);
	const uses = await takeAll(services, [['mailsPastClientLimit', ask.email, code.seed]]);
	if (uses) await send(services, log, { to: ask.email, wording: SIGN_IN_MAIL, code, uses });
}

/**
 * Emails a sign-in code. A stranger on her network can use up its limit, so past that an account still gets its code.
 * Neither the reply nor the time that it takes tells whether the address has one.
 */
export const mailSignInCode = (services, log, ask) =>
	mailCode(services, log, ask, SIGN_IN_MAIL).catch((refusal) => {
		if (refusal.code !== 'rate_limited') throw refusal;
		mailIfAccount(services, log, ask).catch((error) =>
			log.error({ fault: describeFault(error) }, 'code not sent'),
		);
		return setTimeout(ACCOUNTS_ONLY_REPLY_MS, { sent: true, accountsOnly: true, ...refusal.details });
	});
