import Bowser from 'bowser';
import { lastUseOf } from '../auth/sessions.js';
import { withLockedUser } from '../db/users.js';
import { journal } from './journal.js';
import { clearSessions, proofOf } from './putBack.js';

const MOST_LISTED = 50;

/** What her list calls a device. The phone app gives its own name, and a browser is named by its header. */
export function describeDevice(userAgent, ownName) {
	if (ownName) return { name: ownName, kind: 'mobile' };
	if (!userAgent) return undefined;
	const { browser, os, platform } = Bowser.parse(userAgent.slice(0, 300));
	if (!browser.name || !os.name) return undefined;
	return { name: `${browser.name.slice(0, 40)} on ${os.name}`, kind: platform.type };
}

const sessionsOf = (db, userId) => db.selectFrom('sessions').selectAll().where('user_id', '=', userId);

/** Her open sessions: this one, and then the most lately used. */
export async function listDevices({ db, now }, user) {
	const sessions = await sessionsOf(db, user.id)
		.where('expires_at', '>', new Date(now()))
		.orderBy((row) => row('id', '=', user.session_id), 'desc')
		.orderBy('expires_at', 'desc')
		.limit(MOST_LISTED)
		.execute();
	return {
		devices: sessions.map((session) => ({
			id: session.id,
			name: session.device_name,
			kind: session.device_kind,
			isThisOne: session.id === user.session_id,
			signedInAt: session.created_at,
			lastUsedAt: lastUseOf(session),
		})),
	};
}

/** Signs out those of her sessions whose id passes a `comparison`, such as `['=', id]`. */
export async function signOutDevices(services, { user, log }, comparison) {
	const { ids, proof } = await withLockedUser(services.db, user.id, async (trx) => {
		const sessions = await sessionsOf(trx, user.id)
			.where('id', ...comparison)
			.orderBy('expires_at', 'desc')
			.execute();
		const cleared = sessions.map(({ id }) => id);
		await clearSessions(trx, user.id, cleared);
		return {
			ids: cleared,
			proof: await proofOf(services, trx, user.id, { cleared: cleared.slice(0, MOST_LISTED) }),
		};
	});
	for (const id of ids) journal(log, 'clearedSession', id);
	return { signedOut: ids.length, proof };
}
