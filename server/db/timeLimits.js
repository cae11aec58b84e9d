import { sql } from 'kysely';

/** Pool settings for serving calls, in milliseconds. */
export const TIME_LIMITS = {
	application_name: 'evenkeel',
	connectionTimeoutMillis: 5000,
	lock_timeout: 5000,
	statement_timeout: 10_000,
	idle_in_transaction_session_timeout: 10_000,
	// For a database that has stopped answering. In pipeline mode, pg also drops that connection.
	query_timeout: 12_000,
	pipeline: true,
};

/** A migration may rewrite a table. */
export const MIGRATION_TIME_LIMITS = {
	connectionTimeoutMillis: 5000,
	lock_timeout: 60_000,
	statement_timeout: 3_600_000,
	idle_in_transaction_session_timeout: 60_000,
	query_timeout: 3_600_000,
};

const LOCK_TIMED_OUT = '55P03';
const STATEMENT_TIMED_OUT = '57014';

export const isTimeOut = ({ code }) => code === LOCK_TIMED_OUT || code === STATEMENT_TIMED_OUT;

/**
 * Ends any of our transactions that has run for a minute, or whose process froze half-way through sending a
 * statement or reading its rows. PostgreSQL's own time-outs end neither.
 */
export async function endStuckTransactions({ db }) {
	await sql`select pg_terminate_backend(pid) from pg_stat_activity
		where datname = current_database() and application_name = ${TIME_LIMITS.application_name}
			and state <> 'idle'
			and (xact_start < now() - interval '1 minute' or state_change < now() - interval '12 seconds')`.execute(db);
}
