import Toast from 'react-native-toast-message';
import { accountToClear, accountToErase, signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { widgetTaps } from '@/device/widgetTaps';
import { clearPhone } from '@/services/account/clearPhone';
import { closeMarkedSession, markSessionToClose } from '@/services/account/pendingSignOut';
import { closeCurrentDiary, session, showSession, withSessionLock } from '@/services/account/session';
import { openDisk } from '@/store/disk';
import { keepOnlyUnsent } from '@/store/keptDiaries';

/** Removes an account's tokens, files and reminders, and with `erase` its diary too. */
export async function removeTraces({ userId, erase }) {
	await openDisk(storage, userId).close({ erase });
	try {
		await Promise.all([tokens.clear(userId), clearPhone({ userId, erase })]);
	} finally {
		// The diary is gone, and a lesser failure must not block every later launch.
		await accountToClear.clear();
		if (erase) await accountToErase.clear();
	}
}

/** Leaves only what the server lacks, and resolves to whether that is nothing. */
async function clearDiary(userId) {
	await accountToClear.save(userId).catch(() => {});
	await signedInAccount.clear();
	const hasUnsent = await keepOnlyUnsent({ storage, userId });
	return !hasUnsent && (await widgetTaps.list(userId)).length === 0;
}

/** Completes an erasure that a kill cut short. */
export async function finishErasing() {
	const [erased, cleared] = await Promise.all([accountToErase.read(), accountToClear.read()]);
	if (!erased && !cleared) return;
	await signedInAccount.clear();
	await removeTraces({ userId: erased ?? cleared, erase: Boolean(erased) || (await clearDiary(cleared)) });
}

async function closeAccountHere(endedBy, shouldErase) {
	const { diary } = session.getState().account ?? {};
	if (!diary) return;
	showSession({ endedBy });
	// Her last message is not for whoever signs in next.
	Toast.hide();
	await withSessionLock(async () => {
		await closeCurrentDiary();
		const erase = await shouldErase(diary);
		if (erase) await accountToErase.save(diary.userId).catch(() => {});
		await signedInAccount.clear();
		await removeTraces({ userId: diary.userId, erase });
	});
}

/** Ends a session that the server has already ended. Without `erase` her diary stays, for her next sign-in. */
export const endSession = ({ erase, endedBy = null }) => closeAccountHere(endedBy, async () => erase);

/** For a phone that she has signed out from another, and may have lost. */
export const endSessionAndClear = () =>
	closeAccountHere('signed_out_elsewhere', ({ userId }) => clearDiary(userId));

/** Signs out by choice. A change or a widget tap that has not synced keeps the diary from being erased. */
export async function signOut({ erase }) {
	await closeAccountHere(null, async (diary) => {
		// A full phone must still let her out.
		await markSessionToClose(diary.userId).catch(() => {});
		return (
			erase &&
			Promise.all([diary.outbox.list(), widgetTaps.list(diary.userId)]).then(
				(waiting) => waiting.flat().length === 0,
				() => false,
			)
		);
	});
	await closeMarkedSession();
}
