import { rangeEnding } from '@evenkeel/core/dates';
import { RECENT_DAYS } from '@evenkeel/core/patterns/todayInWords';
import Toast from 'react-native-toast-message';
import { createStore } from 'zustand/vanilla';
import { createAccountClient } from '@/api/clients';
import { syncTransport } from '@/api/sync';
import { privacyChoices } from '@/device/privacyChoices';
import { accountToErase, signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { widgetTaps } from '@/device/widgetTaps';
import { clearPhone } from '@/hooks/account/clearPhone';
import { closeMarkedSession, markSessionToClose } from '@/hooks/account/closingSession';
import { addressRefusal, publicClient } from '@/hooks/account/publicClient';
import { queryClient } from '@/hooks/queryClient';
import { readClock } from '@/hooks/useClock';
import { openDisk } from '@/store/disk';
import { openDiary } from '@/store/openDiary';
import { repairDiary } from '@/store/repairDiary';
import { startSyncing } from '@/store/startSyncing';

/**
 * `account` is `{ diary, sync, client, onUnreadable }` while she is signed in, with the `savedChoices` that her app lock
 * starts from. `error` says why the diary would not open, and `endedBy` why her last session ended, if that was not her choice.
 */
export const session = createStore(() => ({ isStarting: true, account: null, error: null, endedBy: null }));

let lastDiary = null;

function enter(diary, savedChoices) {
	const whileCurrent = (action) => (value) => session.getState().account?.diary === diary && action(value);
	const onEnded = whileCurrent((endedBy) => leave({ erase: endedBy === 'account_deleted', endedBy }));
	const onUnreadable = whileCurrent((error) => show({ error }));
	const inTurn = (action) => diary.exclusive('renewal', action);
	const client = createAccountClient({ publicClient, userId: diary.userId, tokens, onEnded, inTurn });
	const sync = startSyncing(diary, syncTransport(client));
	show({ account: { diary, sync, client, onUnreadable, savedChoices }, endedBy: null });
}

function show(next) {
	session.getState().account?.sync.stop();
	session.setState({ isStarting: false, account: null, error: null, ...next });
}

// A sync that is still in flight would write behind the back of the next diary to open.
async function closeLastDiary() {
	await lastDiary?.close({ erase: false });
	lastDiary = null;
}

async function removeTraces({ userId, erase }) {
	await openDisk(storage, userId).close({ erase });
	try {
		await Promise.all([tokens.clear(userId), clearPhone({ userId, erase })]);
	} finally {
		// The diary is gone, and a lesser failure must not block every later launch.
		if (erase) await accountToErase.clear();
	}
}

async function finishErasing() {
	const userId = await accountToErase.read();
	if (!userId) return;
	await signedInAccount.clear();
	await removeTraces({ userId, erase: true });
}

// Arrivals and departures take turns, across tabs too.
const atTheDoor = (action) => storage.exclusive(signedInAccount.key, action);

// So that Today is drawn once, ready for a tap. A month that cannot be read is left for its screen to report.
function loadLastDays(diary) {
	const range = rangeEnding(readClock().today, RECENT_DAYS);
	return Promise.allSettled(['checkIns', 'episodes'].map((entity) => diary.load(entity, range)));
}

async function openSignedInDiary(user) {
	await closeLastDiary();
	const userId = await signedInAccount.read();
	if (!userId) return show({});
	const diary = await openDiary({ storage, userId });
	lastDiary = diary;
	if (user) await diary.receive({ user });
	const [savedChoices] = await Promise.all([privacyChoices.read(userId), loadLastDays(diary)]);
	// A repair can leave the diary without its user, and signing in brings her back.
	const hasUser = Object.keys(diary.state.getState().shards.user).length > 0;
	return hasUser ? enter(diary, savedChoices) : show({ endedBy: 'signed_out' });
}

/** Opens the diary of whoever was signed in last, without the network. */
export async function resumeSession() {
	if (addressRefusal) return show({ error: addressRefusal });
	return atTheDoor(() => finishErasing().then(() => openSignedInDiary())).catch((error) => show({ error }));
}

/** Shows nothing until the next `resumeSession`. */
export const suspendSession = () => session.setState({ isStarting: true });

export const beginSession = ({ user, ...issued }) =>
	atTheDoor(async () => {
		await finishErasing();
		await tokens.save(user.id, issued);
		await signedInAccount.save(user.id);
		await openSignedInDiary(user).catch((error) => show({ error }));
	});

/** Sets aside what is damaged in the signed-in diary. Resume the session afterwards. */
export async function repairSession() {
	await repairDiary({ storage, userId: await signedInAccount.read() });
	queryClient.invalidateQueries();
}

/** Signs out on this phone. Without `erase` her diary stays under her own keys, for her next sign-in. */
export const leave = ({ erase, endedBy = null }) => depart(endedBy, async () => erase);

/** Signs out by choice. A change or a widget tap that has not synced keeps the diary from being erased. */
export async function signOut({ erase }) {
	await depart(null, async (diary) => {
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

async function depart(endedBy, shouldErase) {
	const { diary } = session.getState().account ?? {};
	if (!diary) return;
	show({ endedBy });
	// Her last message is not for whoever signs in next.
	Toast.hide();
	await atTheDoor(async () => {
		await closeLastDiary();
		const erase = await shouldErase(diary);
		if (erase) await accountToErase.save(diary.userId).catch(() => {});
		await signedInAccount.clear();
		await removeTraces({ userId: diary.userId, erase });
	});
}

/** Keeps this tab in step with a storage key that another tab has changed. */
export async function followOtherTab(key) {
	const { diary } = session.getState().account ?? {};
	if (key !== signedInAccount.key) return diary?.noticeChange(key);
	suspendSession();
	queryClient.clear();
	return resumeSession();
}
