import { ENTITIES } from '@evenkeel/core/sync/entities';
import { ACCOUNT_QUOTA, quotaOf } from '@evenkeel/core/sync/quotas';
import { sharedStatement } from '../db/sharedStatement.js';

const MEGABYTE = 2 ** 20;

// A full account must still take a deletion, and a note that a merge would otherwise lose.
const WITH_RESERVE = 1.1;

const full = (limit) =>
	`Your account has reached its limit of ${limit}. Delete some that you no longer need to make room.`;

// An id has no line breaks, so they part the ids.
// ">=" with a limit always takes the primary key. With "=", out-of-date statistics can scan her diary for each id.
const findBoth = sharedStatement(`select call, found.*
	from unnest($1::uuid[], $2::text[], $3::text[]) with ordinality as asked (user_id, entity, ids, call), lateral (
		select held.entity, bytes, null as records, body
		from unnest(string_to_array(ids, chr(10))) as wanted (id) join lateral (
			select * from records where (user_id, entity, id) >= (asked.user_id, asked.entity, wanted.id)
			order by user_id, entity, id limit 1
		) as held on (held.user_id, held.entity, held.id) = (asked.user_id, asked.entity, wanted.id)
		union all select entity, bytes, records, null from record_usage where user_id = asked.user_id
	) as found`);

/** Her `rows` with these ids, and the `usage` of each of her entities, in one round trip. */
export async function findWithUsage(db, userId, entity, ids) {
	const found = await findBoth(db, [userId, entity, ids.join('\n')]);
	return {
		rows: found.filter(({ body }) => body),
		usage: new Map(found.filter(({ body }) => !body).map((used) => [used.entity, used])),
	};
}

/** Adds some `records` and `bytes` to her `usage`, or says which quota stops them. What does not grow always fits. */
export function takeRoom(usage, entity, added, { mayUseReserve } = {}) {
	const used = usage.get(entity) ?? { records: 0, bytes: 0 };
	const quota = quotaOf(entity);
	const passes = (held, more, limit) => more > 0 && held + more > limit * (mayUseReserve ? WITH_RESERVE : 1);
	const accountBytes = [...usage.values()].reduce((sum, { bytes }) => sum + bytes, 0);

	if (!usage.has(entity) && !ENTITIES[entity] && usage.size >= ACCOUNT_QUOTA.entities)
		return `An account can hold up to ${ACCOUNT_QUOTA.entities} kinds of entry.`;
	if (passes(used.records, added.records, quota.records))
		return full(`${quota.records.toLocaleString('en')} entries of this kind`);
	if (passes(used.bytes, added.bytes, quota.megabytes * MEGABYTE))
		return full(`${quota.megabytes} MB for entries of this kind`);
	if (passes(accountBytes, added.bytes, ACCOUNT_QUOTA.megabytes * MEGABYTE))
		return full(`${ACCOUNT_QUOTA.megabytes} MB of entries`);

	usage.set(entity, { records: used.records + added.records, bytes: used.bytes + added.bytes });
	return null;
}

/** Whether her quota has room for some new records that the server itself writes. */
export async function hasRoomFor(db, userId, entity, records) {
	const { usage } = await findWithUsage(db, userId, entity, []);
	return !takeRoom(usage, entity, {
		records: records.length,
		bytes: Buffer.byteLength(JSON.stringify(records)),
	});
}
