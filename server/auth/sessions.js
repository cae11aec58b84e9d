import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@evenkeel/core/dates';
import { sql } from 'kysely';
import { sharedStatement } from '../db/sharedStatement.js';
import { idHash, missingAccount, withLockedUser } from '../db/users.js';
import { signedOut } from '../http/refusal.js';

const ACCESS_SECONDS = 60 * 60;
const IDLE_DAYS = 180;

const sessionState = ({ keys, now }, secret) => ({
	secret_hash: keys.hash('session', secret),
	expires_at: new Date(now() + IDLE_DAYS * DAY_MS),
});

async function signTokens({ keys, now }, { sub, sid, secret }) {
	return {
		token: await keys.sign('access', { sub, sid, exp: Math.floor(now() / 1000) + ACCESS_SECONDS }),
		refreshToken: await keys.sign('refresh', { sub, sid, secret }),
	};
}

/** Adds `clear` to a "signed_out" refusal, if she signed this phone out from another device. */
async function withClearing(db, sessionId, error) {
	if (error.code !== 'signed_out') return error;
	const cleared = await db
		.selectFrom('cleared_sessions')
		.select('id_hash')
		.where('id_hash', '=', idHash(sessionId))
		.executeTakeFirst();
	return Object.assign(error, cleared && { details: { clear: true } });
}

/** @param {{ name: string, kind: string }} [device] */
export async function startSession(services, userId, device) {
	const claims = { sub: userId, sid: randomUUID(), secret: randomBytes(32).toString('base64url') };
	await services.db
		.insertInto('sessions')
		.values({
			user_id: userId,
			id: claims.sid,
			device_name: device?.name,
			device_kind: device?.kind,
			created_at: new Date(services.now()),
			...sessionState(services, claims.secret),
		})
		.execute();
	return signTokens(services, claims);
}

/** When a session last got tokens, which it does hourly while in use. */
export const lastUseOf = (session) => new Date(session.expires_at - IDLE_DAYS * DAY_MS);

/**
 * Rotates a refresh token. Its successor is derived from it, so a retry after a lost reply and two calls at once
 * all get the same one. Once its successor has been used, a token that comes again has been copied.
 * There is no telling which holder is her, so the session ends for both.
 */
export async function renewSession(services, refreshToken, device) {
	const { db, keys, now } = services;
	const { sub, sid, secret } = await keys.verify('refresh', refreshToken, now());
	const successor = keys.hash('successor', secret);

	const { numUpdatedRows } = await withLockedUser(db, sub, (trx) =>
		trx
			.updateTable('sessions')
			.set({
				...sessionState(services, successor),
				// A session from 1.0.0 has no name yet.
				device_name: sql`coalesce(device_name, ${device?.name ?? null})`,
				device_kind: sql`coalesce(device_kind, ${device?.kind ?? null})`,
			})
			.where('user_id', '=', sub)
			.where('id', '=', sid)
			.where('expires_at', '>', new Date(now()))
			.where('secret_hash', 'in', [keys.hash('session', secret), keys.hash('session', successor)])
			.executeTakeFirst(),
	).catch(async (error) => {
		throw await withClearing(db, sid, error);
	});
	if (!numUpdatedRows) {
		await endSession(services, refreshToken);
		throw await withClearing(db, sid, signedOut());
	}
	return { ...(await signTokens(services, { sub, sid, secret: successor })), userId: sub };
}

/** A token that is not ours has no session to end, which is no error. */
export async function endSession({ db, keys, now }, refreshToken) {
	const { sub, sid } = await keys.verify('refresh', refreshToken, now()).catch(() => ({}));
	if (sid) await db.deleteFrom('sessions').where('user_id', '=', sub).where('id', '=', sid).execute();
}

const findSession = sharedStatement(`select call, users.*,
		(select id from sessions where user_id = users.id and id = asked.session_id) as session_id
	from unnest($1::uuid[], $2::uuid[]) with ordinality as asked (id, session_id, call) join users using (id)`);

/** The `users` row behind an Authorization header whose session is still open. */
export async function authenticate({ db, keys, now }, authorization = '') {
	const { sub, sid } = await keys.verify('access', /^Bearer (.+)$/i.exec(authorization)?.[1], now());
	const [user] = await findSession(db, [sub, sid]);
	if (user?.session_id) return user;
	throw await withClearing(db, sid, user ? signedOut() : await missingAccount(db, sub));
}
