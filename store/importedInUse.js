import { isImportTime } from '@evenkeel/core/sync/importTimes';
import { timedKeys } from '@evenkeel/core/sync/patches';

/**
 * The imported records, such as a symptom or a treatment, that some patches of hers are the first to refer to.
 * Only `shards` that are loaded are searched: she cannot tick what no screen has shown.
 */
export function importedInUse(shards, entity, patches) {
	const imported = Object.keys(shards)
		.filter((name) => !name.includes(':') && name !== 'user')
		.flatMap((name) => Object.values(shards[name]).map(({ record }) => ({ entity: name, record })))
		.filter(({ record }) => !record.deleted && isImportTime(record.updatedAt));
	if (imported.length === 0) return [];

	const idsIn = (patch) =>
		timedKeys(entity, patch).map((key) => patch[key] ?? key.slice(key.indexOf('.') + 1));
	const used = new Set(patches.flatMap(idsIn));
	return imported.filter(({ record }) => used.has(record.id));
}
