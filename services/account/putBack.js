import { sendProofs } from '@/api/account';
import { isRuledOut, redeem } from '@/services/purchases/redeem';
import { PROOFS } from '@/store/proofs';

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
