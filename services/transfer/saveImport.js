import { missingProfileFields } from '@evenkeel/core/transfer/planImport';

const BATCH_SIZE = 400;

// So that a day that she logged on a phone that has not synced yet still wins.
const BACKDATED = { at: 0 };

const byDate = ({ date: a = '' }, { date: b = '' }) => (a > b) - (a < b);

// Checked again at the write, because a sync may have filled the day since the preview.
const ifVacant = (stored, record) => (!stored || stored.deleted ? record : null);

/**
 * Writes a plan's additions. If it stops halfway, importing the same file again adds the rest.
 * @returns {Promise<Record<string, number>>} how many of each entity were written
 */
export async function saveImport(diary, { additions, profile }, onProgress) {
	const total = Object.values(additions).reduce((count, { length }) => count + length, 0);
	const written = {};
	let done = 0;
	for (const entity of Object.keys(additions)) {
		// In date order, a batch rewrites only a few months.
		const records = [...additions[entity]].sort(byDate);
		written[entity] = 0;
		for (let start = 0; start < records.length; start += BATCH_SIZE) {
			const batch = records.slice(start, start + BATCH_SIZE);
			written[entity] += (await diary.edit(entity, batch, ifVacant, BACKDATED)).length;
			onProgress((done += batch.length) / total);
		}
	}
	if (profile) {
		const fill = (user) => ({ ...user, ...missingProfileFields(profile, user) });
		await diary.edit('user', [{ id: diary.userId }], fill);
	}
	return written;
}
