import { createStore } from 'zustand/vanilla';
import { closeSession } from '@/api/auth';
import { createAccountClient, createPublicClient } from '@/api/clients';
import { syncTransport } from '@/api/sync';
import { apiUrl } from '@/device/apiUrl';
import { signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { clearPhone } from '@/hooks/account/clearPhone';
import { openDiary } from '@/store/openDiary';
import { startSyncing } from '@/store/startSyncing';

export const publicClient = createPublicClient({ baseURL: apiUrl, usesCookie: tokens.usesCookie });

/**
 * `account` is `{ diary, sync, client }` while she is signed in. `error` says why the diary would not open,
 * and `endedBy` why the server ended her last session.
 */
export const session = createStore(() => ({ isStarting: true, account: null, error: null, endedBy: null }));

function enter(diary) {
	const onEnded = (endedBy) => {
		if (session.getState().account?.diary === diary) leave({ erase: endedBy === 'account_deleted', endedBy });
	};
	const client = createAccountClient({ publicClient, userId: diary.userId, tokens, onEnded });
	const sync = startSyncing(diary, syncTransport(client));
	session.setState({ isStarting: false, account: { diary, sync, client }, error: null, endedBy: null });
}

/** Opens the diary of whoever was signed in last, without the network. */
export async function resumeSession() {
	try {
		const userId = await signedInAccount.read();
		if (userId) enter(await openDiary({ storage, userId }));
		else session.setState({ isStarting: false, error: null });
	} catch (error) {
		session.setState({ isStarting: false, error });
	}
}

export async function beginSession({ user, ...issued }) {
	const diary = await openDiary({ storage, userId: user.id });
	await diary.receive({ user });
	await tokens.save(user.id, issued);
	await signedInAccount.save(user.id);
	enter(diary);
}

/** Signs out on this phone. Without `erase` her diary stays under her own keys, for her next sign-in. */
export async function leave({ erase, endedBy = null }) {
	const { account } = session.getState();
	if (!account) return;
	const { userId } = account.diary;
	account.sync.stop();
	session.setState({ account: null, endedBy });
	await signedInAccount.clear();
	await account.diary.close({ erase });
	await tokens.clear(userId);
	await clearPhone({ userId, erase });
}

/** Signs out by choice. An unreachable server does not hold her back: its session lapses unused. */
export async function signOut({ erase }) {
	const { diary } = session.getState().account;
	await closeSession(publicClient, await tokens.read(diary.userId)).catch(() => {});
	await leave({ erase });
}
