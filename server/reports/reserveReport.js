import { localDate, monthOf, rangeEnding, rangeOfMonth } from '@evenkeel/core/dates';
import { reportPayment } from '@evenkeel/core/diary/plan';
import { REPORT_LIMITS, tooFewCheckIns } from '@evenkeel/core/reports/rules';
import { findRecords, listRecords, writeRecords } from '../db/records.js';
import { presentUser, withLockedUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { changeCredits } from '../purchases/entitlements.js';
import { releaseAbandonedReports } from './settleReport.js';

// Well past a request's own time-out, so only a process that died leaves a report pending this long.
const ABANDONED_AFTER_MS = 60_000;

async function checkRange(trx, userId, range, days) {
	const shortfall = tooFewCheckIns((await listRecords(trx, userId, 'checkIns', range)).length, days);
	if (shortfall) throw new Refusal(422, 'too_few_check_ins', shortfall);

	// The phone keeps a month of reports in one stored value, whose size is limited.
	const thisMonth = await listRecords(trx, userId, 'reports', rangeOfMonth(monthOf(range.to)));
	if (thisMonth.length >= REPORT_LIMITS.perMonth) {
		const message = `You have made ${REPORT_LIMITS.perMonth} reports this month. You can make more next month.`;
		throw new Refusal(429, 'rate_limited', message);
	}
}

/** Her report with this id if it is pending or ready. Otherwise a new pending one, with its credit set aside. */
export async function reserveReport(services, userId, { id, days, purpose, rows, concern, questions }) {
	const { db, now } = services;
	await releaseAbandonedReports(services, userId);

	return withLockedUser(db, userId, async (trx, user) => {
		const [held] = await findRecords(trx, userId, 'reports', [id]);
		if (held && held.status !== 'failed') return held;

		const today = localDate(now(), user.profile.timezone);
		const range = rangeEnding(today, days);
		await checkRange(trx, userId, range, days);
		const paidBy = reportPayment(presentUser(user, now()), now());
		if (!paidBy) throw new Refusal(402, 'payment_needed', 'A report needs Plus, or one report credit.');

		const createdAt = new Date(now()).toISOString();
		const record = {
			id,
			// The phone files a record by its date, so a retry keeps the first one.
			date: held?.date ?? today,
			attempt: (held?.attempt ?? 0) + 1,
			rangeStart: range.from,
			rangeEnd: range.to,
			purpose: purpose ?? null,
			rows: rows ?? null,
			concern: concern || null,
			questions,
			status: 'pending',
			paidBy,
			fileUri: `evenkeel-report-${today}.pdf`,
			content: null,
			createdAt,
			updatedAt: createdAt,
			deleted: false,
		};
		if (paidBy === 'credit') await changeCredits(trx, userId, -1);
		await writeRecords(trx, userId, [{ entity: 'reports', record }], now());
		await trx
			.insertInto('pending_reports')
			.values({ user_id: userId, id, deadline: new Date(now() + ABANDONED_AFTER_MS) })
			.execute();
		return record;
	});
}
