import { createStore } from 'zustand/vanilla';
import { signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { openDiary } from '@/store/openDiary';

/**
 * `account` is `{ diary, sync, client, onUnreadable }` while she is signed in, with the `savedChoices` that her app lock
 * starts from. `error` says why the diary would not open, and `endedBy` why her last session ended, if that was not her choice.
 */
export const session = createStore(() => ({ isStarting: true, account: null, error: null, endedBy: null }));

/** Replaces the session that the screens show, and stops the old one's sync. */
export function showSession(next) {
	session.getState().account?.sync.stop();
	session.setState({ isStarting: false, account: null, error: null, ...next });
}

/** Shows nothing until the next `resumeSession`. */
export const suspendSession = () => session.setState({ isStarting: true });

/** Sign-ins and sign-outs run one at a time, across tabs too. */
export const withSessionLock = (action) => storage.exclusive(signedInAccount.key, action);

let currentDiary = null;

/** A sync that is still in flight would otherwise write behind the back of the next diary to open. */
export async function closeCurrentDiary() {
	await currentDiary?.close({ erase: false });
	currentDiary = null;
}

export async function openCurrentDiary(userId) {
	currentDiary = await openDiary({ storage, userId });
	return currentDiary;
}
