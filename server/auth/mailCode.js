import { CODE_MINUTES } from '@evenkeel/core/signInCodes';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { openCode, prolongCode } from './codes.js';
import { countAgainst, giveBack, takeAll } from './rateLimits.js';

const textOf = ({ name, advice }, { short, long }) =>
	[
		`Your ${name} is ${short}.`,
		`It works once, for ${CODE_MINUTES} minutes. ${advice}`,
		`If Evenkeel asks for the long code, enter:\n${long.match(/\d{4}/g).join(' ')}`,
	].join('\n\n');

/**
 * Emails the address's code. Past the address's limits nothing is sent and nothing is refused,
 * because an email from the last few minutes holds the same code. Only an email that was sent is counted.
 * @param {import('./codes.js').Ask} ask
 * @param {{ name: string, advice: string }} wording
 */
export async function mailCode(services, log, ask, wording) {
	const { email, client } = ask;
	await countAgainst(services, 'codesPerClient', client);
	const clientUse = ['codesPerClient', client];

	const code = await openCode(services, ask);
	const uses =
		(await takeAll(services, [['mailsPerCode', email, code.seed]])) ??
		(await takeAll(services, [
			['resendsPerAsker', email, client],
			['resendsPerAddress', email],
		]));
	if (!uses) {
		await giveBack(services, [clientUse]);
		return { sent: true, earlier: true };
	}

	try {
		await services.mailer.send({
			to: email,
			subject: `Your Evenkeel ${wording.name}`,
			text: textOf(wording, code),
		});
	} catch (error) {
		log.error({ fault: describeFault(error) }, 'mail failed');
		await giveBack(services, [clientUse, ...uses]);
		throw new Refusal(503, 'mail_failed', 'We could not send the email just now. Please try again.');
	}
	await prolongCode(services, ask, code);
	return { sent: true };
}
