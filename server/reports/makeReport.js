import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { daysBetween } from '@evenkeel/core/dates';
import { readReportDiary } from '@evenkeel/core/reports/content';
import pLimit from 'p-limit';
import { createQueues } from '../createQueues.js';
import { listRecords } from '../db/records.js';
import { Refusal } from '../http/refusal.js';
import { describeFault } from '../http/replyToError.js';
import { runInWorker } from '../workers/runInWorker.js';
import { reserveReport } from './reserveReport.js';
import { settleReport } from './settleReport.js';

// Shorter than the app's own time-out, so that she hears why.
const TIMEOUT_MS = 15_000;

// A report's diary can be large. Two are in memory at a time, and only one of those is hers.
const herReports = createQueues(1);
const inTurn = pLimit(2);

export const composeInWorker = (input, signal) => runInWorker('report', input, signal);

async function compose({ db, composeReport = composeInWorker }, user, report, signal) {
	const { rangeStart, rangeEnd, purpose, rows, concern } = report;
	signal.throwIfAborted();
	const days = daysBetween(rangeStart, rangeEnd) + 1;
	const diary = await db
		.connection()
		.execute((connection) =>
			readReportDiary((entity, range) => listRecords(connection, user.id, entity, range), rangeEnd, days),
		);
	return composeReport(
		{ diary: { ...diary, user: user.profile }, days, wishes: { purpose, rows, concern } },
		signal,
	);
}

/** Runs `work(signal)`, and gives up on it when the time is over. */
function within(milliseconds, work) {
	const signal = AbortSignal.timeout(milliseconds);
	return Promise.race([work(signal), once(signal, 'abort').then(() => signal.throwIfAborted())]);
}

function reportFailed({ paidBy }, cause) {
	const credit = paidBy === 'credit' ? ' Your credit has been returned.' : '';
	const advice = cause instanceof Refusal ? cause.message : 'Please try again.';
	return new Refusal(500, 'report_failed', `We could not make your report.${credit} ${advice}`);
}

/** Reserves, composes and settles. Requests that share an id share one payment and one report. */
export async function makeReport(services, user, { id = randomUUID(), ...wishes }, log) {
	const reserved = await reserveReport(services, user.id, { id, ...wishes });
	if (reserved.status === 'ready') return reserved;

	const { content, error } = await within(services.reportTimeoutMs ?? TIMEOUT_MS, (signal) =>
		herReports.run(user.id, () => inTurn(compose, services, user, reserved, signal)),
	).then(
		(made) => ({ content: made }),
		(fault) => ({ error: fault }),
	);
	if (error) log.error({ fault: describeFault(error) }, 'report failed');
	const report = await settleReport(services, user.id, reserved, content);
	if (report.status !== 'ready') throw reportFailed(report, error);
	return report;
}
