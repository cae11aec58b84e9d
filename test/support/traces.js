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
