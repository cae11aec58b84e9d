import { randomUUID } from 'node:crypto';
import { daysBetween } from '@evenkeel/core/dates';
import { readReportDiary, reportContent } from '@evenkeel/core/reports/content';
import { listRecords } from '../db/records.js';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { reserveReport } from './reserveReport.js';
import { settleReport } from './settleReport.js';

// Shorter than the app's own time-out, so that she hears why.
const TIMEOUT_MS = 15_000;

async function compose({ db, composeReport = reportContent }, user, { rangeStart, rangeEnd }) {
	const days = daysBetween(rangeStart, rangeEnd) + 1;
	const diary = await readReportDiary(
		(entity, range) => listRecords(db, user.id, entity, range),
		rangeEnd,
		days,
	);
	return composeReport({ ...diary, user: user.profile }, days);
}

function within(milliseconds, work) {
	let timer;
	const timeout = new Promise((_, reject) => {
		timer = setTimeout(
			() => reject(new DOMException('The report took too long.', 'TimeoutError')),
			milliseconds,
		);
	});
	return Promise.race([work, timeout]).finally(() => clearTimeout(timer));
}

function reportFailed({ paidBy }) {
	const credit = paidBy === 'credit' ? ' Your credit has been returned.' : '';
	return new Refusal(500, 'report_failed', `We could not make your report.${credit} Please try again.`);
}

/** Reserves, composes and settles. Requests that share an id share one payment and one report. */
export async function makeReport(services, user, { id = randomUUID(), ...wishes }, log) {
	const reserved = await reserveReport(services, user.id, { id, ...wishes });
	if (reserved.status === 'ready') return reserved;

	const content = await within(
		services.reportTimeoutMs ?? TIMEOUT_MS,
		compose(services, user, reserved),
	).catch((error) => log.error({ fault: describeFault(error) }, 'report failed'));
	const report = await settleReport(services, user.id, reserved, content);
	if (report.status !== 'ready') throw reportFailed(report);
	return report;
}
