import { sendProofs, sendReport } from '@/api/account';
import { isRuledOut, redeem } from '@/services/purchases/redeem';
import { PROOFS } from '@/store/proofs';

/** Gives a restored server what sync does not carry: her sign-outs, address, purchases and reports. */
export async function putBack(account) {
	const { client, diary } = account;
	const proofs = await diary.local.get(PROOFS);
	if (proofs) await sendProofs(client, proofs);
	for (const purchase of await diary.read('purchases')) {
		await redeem(account, purchase).catch((error) => {
			if (!isRuledOut(error)) throw error;
		});
	}
	// After her purchases, because a report spends its credit again.
	for (const report of (await diary.read('reports')).filter(({ proof }) => proof)) {
		await sendReport(client, report).catch((error) => {
			if (error.code !== 'too_large') throw error;
		});
	}
	await diary.progress.update({ wasRestored: false });
	account.sync.soon();
}
