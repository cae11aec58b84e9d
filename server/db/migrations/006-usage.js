import { sql } from 'kysely';

export async function up(db) {
	// A deletion is told by its text, because PostgreSQL's JSON operators fail on a note that holds \u0000.
	await sql`alter table records
		add column bytes integer generated always as (octet_length(body::text)) stored,
		add column deleted boolean generated always as (
			body::text like '%,"deleted":true}' or body::text like '{"deleted":true,%'
		) stored`.execute(db);

	// Triggers keep it, so it is right whichever release or script writes the records.
	await sql`create table record_usage (
		user_id uuid not null references users on delete cascade,
		entity text not null,
		records integer not null,
		bytes bigint not null,
		primary key (user_id, entity)
	)`.execute(db);
	await sql`insert into record_usage
		select user_id, entity, count(*) filter (where not deleted), sum(bytes) from records group by 1, 2`.execute(
		db,
	);

	await sql`create function count_usage() returns trigger language plpgsql as $$
		begin
			if tg_op = 'UPDATE' and (old.user_id, old.entity) = (new.user_id, new.entity) then
				update record_usage
				set records = records + old.deleted::integer - new.deleted::integer, bytes = bytes - old.bytes + new.bytes
				where user_id = new.user_id and entity = new.entity;
				return null;
			end if;
			if tg_op <> 'INSERT' then
				update record_usage set records = records - (not old.deleted)::integer, bytes = bytes - old.bytes
				where user_id = old.user_id and entity = old.entity;
			end if;
			if tg_op <> 'DELETE' then
				insert into record_usage as held values (new.user_id, new.entity, (not new.deleted)::integer, new.bytes)
				on conflict (user_id, entity)
				do update set records = held.records + excluded.records, bytes = held.bytes + excluded.bytes;
			end if;
			return null;
		end
	$$`.execute(db);
	await sql`create trigger count_usage after insert or update on records
		for each row execute function count_usage()`.execute(db);
	// Rows that go with their account need no counting, which would slow its deletion.
	await sql`create trigger count_removals after delete on records
		for each row when (pg_trigger_depth() = 0) execute function count_usage()`.execute(db);
}
