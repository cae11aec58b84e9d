import { rangeEnding } from '@evenkeel/core/dates';
import { withEarlierTaps } from '@evenkeel/core/diary/days';
import { RECENT_DAYS } from '@evenkeel/core/patterns/todayInWords';
import { createAccountClient } from '@/api/clients';
import { syncTransport } from '@/api/sync';
import { privacyChoices } from '@/device/privacyChoices';
import { signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { endSession, endSessionAndClear, finishErasing } from '@/services/account/endSession';
import { addressError, publicClient } from '@/services/account/publicClient';
import {
	closeCurrentDiary,
	openCurrentDiary,
	session,
	showSession,
	suspendSession,
	withSessionLock,
} from '@/services/account/session';
import { readClock } from '@/services/clock';
import { queryClient } from '@/services/queryClient';
import { repairDiary } from '@/store/repairDiary';
import { startSyncing } from '@/store/startSyncing';

function showAccount(diary, savedChoices) {
	const whileCurrent = (action) => (value) => session.getState().account?.diary === diary && action(value);
	const onEnded = whileCurrent((endedBy) =>
		endedBy === 'signed_out_elsewhere'
			? endSessionAndClear()
			: endSession({ erase: endedBy === 'account_deleted', endedBy }),
	);
	const onUnreadable = whileCurrent((error) => showSession({ error }));
	const inTurn = (action) => diary.exclusive('renewal', action);
	const client = createAccountClient({ publicClient, userId: diary.userId, tokens, onEnded, inTurn });
	const sync = startSyncing(diary, syncTransport(client));
	showSession({ account: { diary, sync, client, onUnreadable, savedChoices }, endedBy: null });
	storage.persist();
}

// So that Today is drawn once, ready for a tap. A month that cannot be read is left for its screen to report.
function loadLastDays(diary) {
	const range = rangeEnding(readClock().today, RECENT_DAYS);
	return Promise.allSettled([diary.load('checkIns', range), diary.load('episodes', withEarlierTaps(range))]);
}

async function openSignedInDiary(user) {
	await closeCurrentDiary();
	const userId = await signedInAccount.read();
	if (!userId) return showSession({});
	const diary = await openCurrentDiary(userId);
	if (user) await diary.receive({ user });
	const [savedChoices] = await Promise.all([privacyChoices.read(userId), loadLastDays(diary)]);
	// A repair can leave the diary without its user, and signing in brings her back.
	const hasUser = Object.keys(diary.state.getState().shards.user).length > 0;
	return hasUser ? showAccount(diary, savedChoices) : showSession({ endedBy: 'signed_out' });
}

/** Opens the diary of whoever was signed in last, without the network. */
export async function resumeSession() {
	if (addressError) return showSession({ error: addressError });
	return withSessionLock(() => finishErasing().then(() => openSignedInDiary())).catch((error) =>
		showSession({ error }),
	);
}

export const beginSession = ({ user, ...issued }) =>
	withSessionLock(async () => {
		await finishErasing();
		await tokens.save(user.id, issued);
		await signedInAccount.save(user.id);
		await openSignedInDiary(user).catch((error) => showSession({ error }));
	});

/** Sets aside what is damaged in the signed-in diary. Resume the session afterwards. */
export async function repairSession() {
	await repairDiary({ storage, userId: await signedInAccount.read() });
	queryClient.invalidateQueries();
}

/** Keeps this tab in step with a storage key that another tab has changed. */
export async function followOtherTab(key) {
	const { diary } = session.getState().account ?? {};
	if (key !== signedInAccount.key) return diary?.noticeChange(key);
	suspendSession();
	queryClient.clear();
	return resumeSession();
}
