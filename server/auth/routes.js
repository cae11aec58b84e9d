import { codeAnswerSchema, codeRequestSchema } from '@evenkeel/core/schemas/signIn';
import { normalizeIP } from '@fastify/rate-limit';
import * as z from 'zod';
import { findOrCreateUser, presentUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { CODE_MINUTES, issueCode, redeemCode } from './codes.js';
import { countAgainst } from './rateLimits.js';
import { endSession, renewSession, startSession } from './sessions.js';

const COOKIE = 'evenkeel_refresh';
const COOKIE_OPTIONS = {
	httpOnly: true,
	sameSite: 'strict',
	secure: 'auto',
	path: '/auth',
	maxAge: 365 * 86_400,
};

const refreshBody = z.object({ refreshToken: z.string().max(1000).optional() }).nullish();

const refreshTokenOf = (request) => request.body?.refreshToken ?? request.cookies[COOKIE];

/** A browser asks for its refresh token as a cookie, out of reach of scripts. */
function deliver(request, reply, { refreshToken, ...rest }) {
	if (request.headers['x-refresh-delivery'] !== 'cookie') return { ...rest, refreshToken };
	reply.setCookie(COOKIE, refreshToken, COOKIE_OPTIONS);
	return rest;
}

export async function authRoutes(app, { services }) {
	const { db, mailer, now } = services;

	app.post(
		'/auth/code',
		{ schema: { summary: 'Email a sign-in code', body: codeRequestSchema } },
		async (request) => {
			const { email } = request.body;
			await countAgainst(services, 'codesPerClient', normalizeIP(request.ip));
			await countAgainst(services, 'codesPerAddress', email);
			await countAgainst(services, 'codesPerAddressDaily', email);

			const code = await issueCode(services, email);
			const text = `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this email.`;
			try {
				await mailer.send({ to: email, subject: 'Your Evenkeel sign-in code', text });
			} catch (error) {
				request.log.error({ fault: describeFault(error) }, 'mail failed');
				throw new Refusal(503, 'mail_failed', 'We could not send the email just now. Please try again.');
			}
			return { sent: true };
		},
	);

	app.post(
		'/auth/verify',
		{ schema: { summary: 'Trade a code for tokens', body: codeAnswerSchema } },
		async (request, reply) => {
			const { email, code } = request.body;
			await countAgainst(services, 'answersPerClient', normalizeIP(request.ip));
			if (!(await redeemCode(services, email, code))) {
				throw new Refusal(
					401,
					'wrong_code',
					'That code is wrong or has expired. Check it, or ask for a new one.',
				);
			}
			const user = await findOrCreateUser(db, email, now());
			return deliver(request, reply, {
				...(await startSession(services, user.id)),
				user: presentUser(user, now()),
			});
		},
	);

	app.post(
		'/auth/refresh',
		{ schema: { summary: 'Rotate the tokens', body: refreshBody } },
		async (request, reply) => deliver(request, reply, await renewSession(services, refreshTokenOf(request))),
	);

	app.post(
		'/auth/logout',
		{ schema: { summary: 'End the session', body: refreshBody } },
		async (request, reply) => {
			await endSession(services, refreshTokenOf(request));
			return reply.clearCookie(COOKIE, COOKIE_OPTIONS).code(204).send();
		},
	);
}
