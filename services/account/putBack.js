import { MOST_HELD } from '@evenkeel/core/schemas/signIn';
import { sendProofs } from '@/api/account';
import { isRuledOut, redeem } from '@/services/purchases/redeem';
import { PROOFS } from '@/store/keptDiaries';

/** Keeps the server's proof of a change to her account. The change stands even if a full phone cannot keep it. */
export async function keepProof({ diary, sync }, proof) {
	await diary.local
		.get(PROOFS)
		.then((held) => diary.local.set(PROOFS, [...(held ?? []), proof].slice(-MOST_HELD.proofs)))
		.catch(() => {});
	// Only a phone that has pulled since can tell if the server loses the change.
	sync.soon();
}

/** Gives a restored server what sync does not carry: her sign-outs, her address and her purchases. */
export async function putBack(account) {
	const { client, diary } = account;
	const proofs = await diary.local.get(PROOFS);
	if (proofs) await sendProofs(client, proofs);
	for (const purchase of await diary.read('purchases')) {
		await redeem(account, purchase).catch((error) => {
			if (!isRuledOut(error)) throw error;
		});
	}
	await diary.progress.update({ wasRestored: false });
	account.sync.soon();
}
