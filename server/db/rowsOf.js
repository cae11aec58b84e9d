import { CompiledQuery } from 'kysely';

/** Runs fixed SQL with bound values. Sync's queries use it, because building them anew would take a sixth of each call. */
export const rowsOf = async (db, text, values) =>
	(await db.executeQuery(CompiledQuery.raw(text, values))).rows;
