import { codeAnswerSchema, codeRequestSchema } from '@evenkeel/core/schemas/signIn';
import * as z from 'zod';
import { reclaimAddress } from '../account/addresses.js';
import { describeDevice } from '../account/devices.js';
import { applyProofs, fatesOf } from '../account/putBack.js';
import { findOrCreateUser, presentUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { matchCode, spendCode } from './codes.js';
import { mailSignInCode } from './mailCode.js';
import { endSession, renewSession, startSession } from './sessions.js';

const COOKIE = 'evenkeel_refresh';
const COOKIE_OPTIONS = {
	httpOnly: true,
	sameSite: 'strict',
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

const askOf = (request) => ({ email: request.body.email, purpose: 'sign in', client: request.clientAddress });

const deviceOf = ({ headers, body }) => describeDevice(headers['user-agent'], body?.deviceName);

export async function authRoutes(app, { services }) {
	const { db, now } = services;

	app.post(
		'/auth/code',
		{ schema: { summary: 'Email a sign-in code', body: codeRequestSchema } },
		(request) => mailSignInCode(services, request.log, askOf(request)),
	);

	app.post(
		'/auth/verify',
		{ schema: { summary: 'Trade a code for tokens', body: codeAnswerSchema } },
		async (request, reply) => {
			const { email, code, heldAccounts, proofs = [] } = request.body;
			const match = await matchCode(services, askOf(request), code);
			if (!match || !(await spendCode(db, match))) {
				throw new Refusal(
					401,
					'wrong_code',
					'That code is wrong or has expired. Check it, or ask for a new one.',
				);
			}
			// First, because a restored database may still have her account under her old address.
			await reclaimAddress(services, email, await applyProofs(services, proofs));
			const user = await findOrCreateUser(db, email, now());
			return deliver(request, reply, {
				...(await startSession(services, user.id, deviceOf(request))),
				user: presentUser(user, now()),
				...(heldAccounts && (await fatesOf(db, heldAccounts))),
			});
		},
	);

	app.post(
		'/auth/refresh',
		{ schema: { summary: 'Rotate the tokens', body: refreshBody } },
		async (request, reply) =>
			deliver(request, reply, await renewSession(services, refreshTokenOf(request), deviceOf(request))),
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
