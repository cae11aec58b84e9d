import { findRecords, writeRecords } from '../db/records.js';
import { withLockedUser } from '../db/users.js';
import { changeCredits } from '../purchases/entitlements.js';
import { withProof } from './putBackReport.js';

/**
 * Ends one attempt at a report: ready with its `content`, or without any, failed with the credit returned.
 * Only the first call for an attempt does anything. Resolves to the report as it then stands.
 */
export function settleReport(services, userId, { id, attempt }, content = null) {
	const { db, now } = services;
	return withLockedUser(db, userId, async (trx) => {
		const [held] = await findRecords(trx, userId, 'reports', [id]);
		if (held.status !== 'pending' || held.attempt !== attempt) return held;

		const ended = { ...held, content, updatedAt: new Date(now()).toISOString() };
		const record = content
			? withProof(services, { ...ended, status: 'ready' })
			: { ...ended, status: 'failed' };
		if (!content && held.paidBy === 'credit') await changeCredits(trx, userId, 1);
		await writeRecords(trx, userId, [{ entity: 'reports', record }], now());
		await trx.deleteFrom('pending_reports').where('user_id', '=', userId).where('id', '=', id).execute();
		return record;
	});
}

/** Fails the reports that a dead process left pending, and returns their credits: everyone's, or one user's. */
export async function releaseAbandonedReports(services, userId) {
	const abandoned = await services.db
		.selectFrom('pending_reports as pending')
		.innerJoin('records', (join) =>
			join
				.onRef('records.user_id', '=', 'pending.user_id')
				.onRef('records.id', '=', 'pending.id')
				.on('records.entity', '=', 'reports'),
		)
		.select(['pending.user_id', 'records.body'])
		.where('deadline', '<=', new Date(services.now()))
		.$if(Boolean(userId), (query) => query.where('pending.user_id', '=', userId))
		.execute();

	for (const { user_id: owner, body: report } of abandoned) {
		await settleReport(services, owner, report).catch((error) => {
			if (error.code !== 'account_deleted') throw error;
		});
	}
}
