import { MOST_HELD } from '@evenkeel/core/schemas/signIn';
import { verifyCode } from '@/api/auth';
import { awaitedCode } from '@/device/awaitedCode';
import { deviceName } from '@/device/deviceName';
import { privacyChoices } from '@/device/privacyChoices';
import { storage } from '@/device/storage';
import { widgetTaps } from '@/device/widgetTaps';
import { removeTraces } from '@/services/account/endSession';
import { afterClosingSession } from '@/services/account/pendingSignOut';
import { publicClient } from '@/services/account/publicClient';
import { withSessionLock } from '@/services/account/session';
import { beginSession } from '@/services/account/startSession';
import { keptDiaries, moveDiary } from '@/store/keptDiaries';

/** Gives her account the diary that this phone kept for her, from before a restore lost its id. */
async function giveBack(fromId, user) {
	await moveDiary({ storage, fromId, user });
	for (const tap of await widgetTaps.list(fromId)) await widgetTaps.add(user.id, tap);
	await privacyChoices.save(user.id, await privacyChoices.read(fromId));
	await removeTraces({ userId: fromId, erase: true });
}

/** Trades a code for a session. The server also says what became of each account whose diary is on this phone. */
export async function signIn({ email, code }) {
	const kept = (await keptDiaries(storage)).slice(0, MOST_HELD.accounts);
	const hers = kept.filter((diary) => diary.email === email);
	const {
		deletedAccounts = [],
		lostAccounts = [],
		...issued
	} = await afterClosingSession(() =>
		verifyCode(publicClient, {
			email,
			code,
			deviceName: deviceName(),
			heldAccounts: kept.map(({ userId }) => userId),
			proofs: hers.flatMap(({ proofs }) => proofs).slice(-MOST_HELD.proofs),
		}),
	);
	await withSessionLock(async () => {
		for (const userId of deletedAccounts) await removeTraces({ userId, erase: true });
		for (const { userId } of hers) if (lostAccounts.includes(userId)) await giveBack(userId, issued.user);
		await awaitedCode.clear();
	});
	await beginSession(issued);
}
