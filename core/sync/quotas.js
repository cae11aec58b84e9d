import { aboutEntity } from './entities.js';

const UNDATED = { records: 10_000, megabytes: 8 };
const DATED = { records: 500_000, megabytes: 100 };

/** What one account may hold in all. `entities` counts different names, which a client can invent. */
export const ACCOUNT_QUOTA = { megabytes: 250, entities: 100 };

/** What one account may hold of an entity. One from a later version may turn out to be dated. */
export function quotaOf(entity) {
	const { dated, quota } = aboutEntity(entity);
	return { ...(dated === false ? UNDATED : DATED), ...quota };
}
