import { Cron } from 'croner';
import { describeFault } from './http/replyToError.js';

const HOURLY = {};

/**
 * Starts the recurring work. Every process runs it, and each job is safe beside a copy of itself.
 * @returns {() => void} stops it
 */
export function startJobs({ services, log }) {
	const schedules = Object.entries(HOURLY).map(([job, run]) => {
		const report = (error) => log.error({ job, fault: describeFault(error) }, 'job failed');
		return new Cron('@hourly', { protect: true, catch: report }, () => run(services));
	});
	return () => schedules.forEach((schedule) => schedule.stop());
}
