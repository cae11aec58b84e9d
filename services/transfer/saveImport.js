import { LIMITS } from '@evenkeel/core/limits';
import { importTime } from '@evenkeel/core/sync/importTimes';
import { missingCheckInFields, missingProfileFields } from '@evenkeel/core/transfer/fillBlanks';
import { marksOfImport } from '@evenkeel/core/transfer/importMarks';
import { cutTo } from '@evenkeel/core/transfer/plainWords';
import { editInBatches } from '@/services/transfer/editInBatches';

// The bleeding rules read when she gave these answers, so they go back only as far as she could have given them.
const profileTime = ({ createdAt }, { lastPeriodDate }, now) =>
	Math.min(now, Math.max(Date.parse(createdAt) || now, Date.parse(lastPeriodDate) || 0));

/**
 * Writes a plan's additions. If it stops halfway, it can be undone, and importing the file again adds the rest.
 * @returns {Promise<{ record: object, written: Record<string, number> }>} the import, and how many of each entity it wrote
 */
export async function saveImport(diary, plan, onProgress, fileName = 'A file') {
	const { additions, profile, herSymptomIds, switchedOff = [] } = plan;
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
	const marked = (entity, at = importTime(now)) => ({ at, marks: marksOfImport(entity, record.id) });

	// Checked again at the write, because a sync may have brought answers since the preview.
	const addTo = (entity) => (stored, found) => {
		if (!stored || stored.deleted) return found;
		return entity === 'checkIns'
			? { ...stored, ...missingCheckInFields(found, stored, herSymptomIds) }
			: null;
	};
	const total = entities.reduce((count, entity) => count + additions[entity].length, 0);
	const written = {};
	let done = 0;
	const onBatch = (size) => onProgress((done += size) / total);
	for (const entity of entities) {
		const options = { ...marked(entity), onBatch };
		written[entity] = await editInBatches(diary, entity, additions[entity], addTo(entity), options);
	}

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
