import { sql } from 'kysely';

/** Every row of every table as text, whatever tables there are. */
export async function everyRow(db) {
	const tables = {};
	for (const { name } of await db.introspection.getTables()) {
		const { rows } = await sql`select whole::text from ${sql.table(name)} as whole`.execute(db);
		tables[name] = rows.map(({ whole }) => whole).sort();
	}
	return tables;
}

/** The name of everything that a page's origin keeps: in any database, web storage, cache or cookie. */
export async function everyStoredKey(page) {
	const { cookies, origins } = await page.context().storageState({ indexedDB: true });
	const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap((database) => database.stores);
	return [
		...[...cookies, ...origins.flatMap(({ localStorage }) => localStorage)].map(({ name }) => name),
		...stores.flatMap(({ records }) => records).map(({ key }) => key),
		...(await page.evaluate(async () => [...Object.keys(sessionStorage), ...(await caches.keys())])),
	];
}

/** Copies every table, and resolves to the function that puts the whole database back, as a restore would. */
export async function backUpEverything(db) {
	const copies = Object.entries(await everyRow(db));
	return () =>
		db.transaction().execute(async (trx) => {
			// No triggers or foreign keys, so that this is not taken for a deletion.
			await sql`set local session_replication_role = replica`.execute(trx);
			for (const [name, rows] of copies) {
				const table = sql.table(name);
				const { rows: stored } = await sql`select column_name from information_schema.columns
					where table_schema = 'public' and table_name = ${name} and is_generated = 'NEVER'`.execute(trx);
				const columns = sql.join(stored.map((column) => sql.ref(column.column_name)));
				await sql`delete from ${table}`.execute(trx);
				await sql`insert into ${table} (${columns})
					select ${columns} from unnest(${rows}::text[]::${table}[])`.execute(trx);
			}
		});
}
