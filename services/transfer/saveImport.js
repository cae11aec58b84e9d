import { LIMITS } from '@evenkeel/core/limits';
import { importTime } from '@evenkeel/core/sync/importTimes';
import { missingCheckInFields, missingProfileFields } from '@evenkeel/core/transfer/fillBlanks';
import { marksOfImport } from '@evenkeel/core/transfer/importMarks';
import { cutTo } from '@evenkeel/core/transfer/plainWords';
import { editInBatches } from '@/services/transfer/editInBatches';

// The bleeding rules read when she gave these answers, so they go back only as far as she could have given them.
const profileTime = ({ createdAt }, { lastPeriodDate }, now) =>
	Math.min(now, Math.max(Date.parse(createdAt) || now, Date.parse(lastPeriodDate) || 0));

const byId = (records = []) => new Map(records.map((record) => [record.id, record]));

/**
 * Writes a plan's additions. If it stops halfway, it can be undone, and importing the file again adds the rest.
 * @returns {Promise<{ record: object, written: Record<string, number> }>} the import, and how many of each entity it wrote
 */
export async function saveImport(diary, plan, onProgress, fileName = 'A file') {
	const { additions, repeats, profile, herSymptomIds, switchedOff = [] } = plan;
	const now = diary.progress.trueTime();
	const entities = Object.keys(additions).filter((entity) => additions[entity].length > 0);
	const [record] = await diary.save('imports', [
		{
			// Short, because every record that it writes repeats it.
			id: Math.random().toString(36).slice(2, 10),
			fileName: cutTo(fileName, LIMITS.fileNameLength),
			importedAt: new Date(now).toISOString(),
			counts: Object.fromEntries(entities.map((entity) => [entity, additions[entity].length])),
		},
	]);
	const marked = (entity, at = importTime(now)) => ({
		at,
		marks: marksOfImport(entity, record.id, byId(repeats[entity])),
	});

	// Checked again at the write, because a sync may have brought answers since the preview.
	const addTo = (entity) => (stored, found) => {
		if (!stored || stored.deleted) return found;
		return entity === 'checkIns'
			? { ...stored, ...missingCheckInFields(found, stored, herSymptomIds) }
			: null;
	};
	const onlyRepeated = Object.entries(repeats).map(([entity, records]) => {
		const added = byId(additions[entity]);
		return [entity, records.filter(({ id }) => !added.has(id))];
	});
	const total = [...Object.entries(additions), ...onlyRepeated].reduce(
		(count, [, { length }]) => count + length,
		0,
	);
	const written = {};
	let done = 0;
	const onBatch = (size) => onProgress((done += size) / total);
	for (const entity of entities) {
		const options = { ...marked(entity), onBatch };
		written[entity] = await editInBatches(diary, entity, additions[entity], addTo(entity), options);
	}
	const unchanged = (stored) => (stored?.deleted ? null : stored);
	for (const [entity, records] of onlyRepeated)
		await editInBatches(diary, entity, records, unchanged, { ...marked(entity), onBatch });

	await diary.edit(
		'symptomDefs',
		switchedOff,
		(stored) => ({ ...stored, active: false }),
		marked('symptomDefs'),
	);
	if (profile) {
		const [user] = await diary.read('user');
		const fill = (stored) => ({ ...stored, ...missingProfileFields(profile, stored) });
		await diary.edit('user', [user], fill, marked('user', profileTime(user, profile, now)));
	}
	return { record, written };
}
