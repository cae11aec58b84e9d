import { Cron } from 'croner';
import { forgetExpired } from './auth/forgetExpired.js';
import { endStuckTransactions } from './db/timeLimits.js';
import { describeFault } from './http/replyToError.js';
import { runNightly } from './patterns/nightly.js';
import { collectRefunds, recheckPurchases } from './purchases/upkeep.js';
import { releaseAbandonedReports } from './reports/settleReport.js';

const JOBS = [
	['*/5 * * * * *', endStuckTransactions],
	['* * * * *', releaseAbandonedReports],
	['*/10 * * * *', recheckPurchases],
	['@hourly', collectRefunds],
	['@hourly', runNightly],
	['@hourly', forgetExpired],
];

/**
 * Starts the recurring work. Every process runs it, and each job is safe beside a copy of itself.
 * @returns {() => void} stops it
 */
export function startJobs({ services, log }) {
	const schedules = JOBS.map(([when, run]) => {
		const report = (error) => log.error({ job: run.name, fault: describeFault(error) }, 'job failed');
		return new Cron(when, { protect: true, catch: report }, () => run(services));
	});
	return () => schedules.forEach((schedule) => schedule.stop());
}
