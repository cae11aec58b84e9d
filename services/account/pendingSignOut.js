// She can sign out offline. The server's session, and a browser's cookie, end when the server is next in reach.
import { closeSession } from '@/api/auth';
import { sessionToClose } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { publicClient } from '@/services/account/publicClient';

const CLOSING = 'closing';

const inTurn = (action) => storage.exclusive(sessionToClose.key, action);

async function forget() {
	await sessionToClose.clear();
	await tokens.clear(CLOSING);
}

async function close() {
	if (!(await sessionToClose.read())) return;
	await closeSession(publicClient, await tokens.read(CLOSING));
	await forget();
}

export async function markSessionToClose(userId) {
	const { refreshToken } = await tokens.read(userId);
	await tokens.save(CLOSING, { refreshToken });
	await sessionToClose.save(userId);
}

/** Tells the server about a sign-out that it has not heard of. A failure leaves it for the next try. */
export const closeMarkedSession = () => inTurn(close).catch(() => {});

/** Runs a sign-in so that an earlier sign-out cannot arrive after it and end the new session. */
export const afterClosingSession = (signIn) =>
	inTurn(async () => {
		await close().catch(() => {});
		const issued = await signIn();
		await forget();
		return issued;
	});
