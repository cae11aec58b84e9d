import { parseRecord } from '../../schemas/parseRecord.js';
import { ENTITIES, HER_ENTITIES, herEntitiesIn } from '../../sync/entities.js';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../backup.js';
import { checkCount, refusal } from '../refusals.js';

const SERVER_MADE =
	'Your plan, credits, reports and chat stay with the account that they belong to. Patterns are worked out afresh.';

export const isBackup = (json) => json.format === BACKUP_FORMAT || Array.isArray(json.checkIns);

/** What she wrote in an Evenkeel backup, still to be validated. The profile's schema drops her tier and credits. */
export function readBackup(json) {
	if (json.version > BACKUP_VERSION) throw refusal('too_new');
	const lists = [...new Set([...HER_ENTITIES, ...herEntitiesIn(json)])].map((entity) => [
		entity,
		json[entity] ?? [],
	]);
	if (!lists.every(([, list]) => Array.isArray(list))) throw refusal('damaged');
	checkCount(lists.reduce((count, [, list]) => count + list.length, 0));

	const { record: profile, reason } = json.user ? parseRecord('user', json.user) : {};
	const hasServerMade = Object.keys(ENTITIES).some(
		(entity) => !ENTITIES[entity].hers && json[entity]?.length > 0,
	);
	return {
		source: 'backup',
		...Object.fromEntries(lists.map(([entity, list]) => [entity, list.filter((record) => !record?.deleted)])),
		profile,
		skipped: reason ? [{ where: 'About you', reason }] : [],
		remarks: hasServerMade ? [SERVER_MADE] : [],
	};
}
