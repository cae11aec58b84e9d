// A ready report carries proof that this server made it, so that her phone can hand it back after a restore.
import { timingSafeEqual } from 'node:crypto';
import { findRecords, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { changeCredits } from '../purchases/entitlements.js';
import { hasRoomFor } from '../sync/usage.js';

// It names no account, because the restore may have lost hers.
export const withProof = ({ keys }, { proof, ...report }) => ({
	...report,
	proof: keys.hash('report', JSON.stringify(report)),
});

/** Stores a report that the database has lost, and spends its credit again. Any other report changes nothing. */
export async function putBackReport(services, userId, report) {
	const { db, now } = services;
	if (!timingSafeEqual(Buffer.from(report.proof), Buffer.from(withProof(services, report).proof))) return;

	await withLockedUser(db, userId, async (trx) => {
		const [held] = await findRecords(trx, userId, 'reports', [report.id]);
		if (held?.status === 'ready' || !(await hasRoomFor(trx, userId, 'reports', [report]))) return;

		const isCreditSetAside = held?.status === 'pending' && held.paidBy === 'credit';
		await changeCredits(trx, userId, Number(isCreditSetAside) - Number(report.paidBy === 'credit'));
		await writeRecords(trx, userId, [{ entity: 'reports', record: report }], now());
		await trx
			.deleteFrom('pending_reports')
			.where('user_id', '=', userId)
			.where('id', '=', report.id)
			.execute();
	});
}
