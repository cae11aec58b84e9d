import { RATE_LIMITS } from '@evenkeel/server/auth/rateLimits';
import { migrate } from '@evenkeel/server/db/migrate';
import { sql } from 'kysely';
import { openTestDatabase } from './database.js';
import * as thisVersion from './thisVersion.js';

export const MINUTE_MS = 60_000;

const NO_LIMITS = Object.fromEntries(
	Object.keys(RATE_LIMITS).map((name) => [name, { most: Infinity, minutes: 1 }]),
);
const HER_TABLES = { users: 'id', sessions: 'user_id', records: 'user_id', stamps: 'user_id' };

const withoutGeneratedColumns = ({ bytes, deleted, ...row }) => row;

/** A clock that stands still until `pass(ms)`. */
export function createClock(start = '2026-11-20T12:00:00Z') {
	let time = Date.parse(start);
	return { now: () => time, pass: (ms) => void (time += ms) };
}

/** The real server without a socket, for the app's own clients to call through `adapter`. */
export async function startSyncServer(options) {
	const { db, close } = await openTestDatabase();
	await migrate(db);
	const clock = createClock();
	const codes = new Map();
	const mailer = { send: async ({ to, text }) => codes.set(to, /\d{6}/.exec(text)[0]) };
	const apps = new Map();
	let app;

	/** Has another release answer from now on, over the same database. */
	async function deploy(version) {
		if (!apps.has(version))
			apps.set(
				version,
				await version.buildServer({
					db,
					secret: 'test',
					mailer,
					now: clock.now,
					rateLimits: NO_LIMITS,
					...options,
				}),
			);
		app = apps.get(version);
	}
	await deploy(thisVersion);

	async function adapter({ method, url, params = {}, headers, data }) {
		const query = Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));
		const reply = await app.inject({ method, url, query, headers: headers.toJSON(), payload: data });
		const response = { status: reply.statusCode, data: reply.body, headers: {} };
		if (response.status >= 400) throw Object.assign(new Error('Refused'), { response });
		return response;
	}

	/** Copies one account's rows, and resolves to the function that puts the database back to them. */
	async function backUp(userId) {
		const copies = [];
		for (const [table, column] of Object.entries(HER_TABLES))
			copies.push([table, await db.selectFrom(table).selectAll().where(column, '=', userId).execute()]);

		return async function restore() {
			await db.deleteFrom('users').where('id', '=', userId).execute();
			await sql`delete from deleted_accounts where id_hash = sha256(uuid_send(${userId}))`.execute(db);
			for (const [table, rows] of copies)
				if (rows.length > 0) await db.insertInto(table).values(rows.map(withoutGeneratedColumns)).execute();
		};
	}

	return {
		db,
		clock,
		adapter,
		backUp,
		deploy,
		codeFor: (email) => codes.get(email),
		close: () => Promise.all([...apps.values()].map((each) => each.close())).then(close),
	};
}
