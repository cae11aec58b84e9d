import { localDate } from '@evenkeel/core/dates';
import { writeRecords } from '../db/records.js';
import { presentUser, withLockedUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { pruneStamps } from '../sync/history.js';
import { patternRecords } from './patternRecords.js';

const USERS_PER_PAGE = 500;

/** Her local date, when her patterns have not been worked out for it yet. */
function dueDate({ profile, patterns_date: lastRun }, now) {
	const today = localDate(now, profile.timezone);
	return lastRun && lastRun >= today ? null : today;
}

async function* everyUser(db) {
	const users = db
		.selectFrom('users')
		.select(['id', 'profile', 'patterns_date'])
		.orderBy('id')
		.limit(USERS_PER_PAGE);
	let page = await users.execute();
	while (page.length > 0) {
		yield* page;
		page = await users.where('id', '>', page.at(-1).id).execute();
	}
}

// Another process may get there first, so each step asks again whether she is due.
async function runFor(services, userId) {
	const { db } = services;
	const now = services.now();
	const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
	const today = user && dueDate(user, now);
	if (!today) return false;
	await pruneStamps(db, userId);
	const entries = await patternRecords(db, presentUser(user, now), { today, now });

	return withLockedUser(db, userId, async (trx, locked) => {
		if (!dueDate(locked, now)) return false;
		await writeRecords(trx, userId, entries, now);
		await trx.updateTable('users').set({ patterns_date: today }).where('id', '=', userId).execute();
		return true;
	});
}

/**
 * Stores the patterns and forecast of each user whose local date has turned. Any number of processes may call it,
 * as often as they like. One user's fault holds nobody else up: it is thrown at the end, and she is tried next time.
 * @returns {Promise<number>} how many users this call did
 */
export async function runNightly(services) {
	let done = 0;
	let fault;
	for await (const user of everyUser(services.db)) {
		try {
			if (dueDate(user, services.now()) && (await runFor(services, user.id))) done += 1;
		} catch (error) {
			const wasDeleted = error instanceof Refusal;
			if (!wasDeleted) fault ??= error;
		}
	}
	if (fault) throw fault;
	return done;
}
