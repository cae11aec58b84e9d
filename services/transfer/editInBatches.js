import { byDate } from '@evenkeel/core/dates';

const BATCH_SIZE = 400;

/** `diary.edit` for very many records. It tells `onBatch` the size of each batch, and resolves to how many were written. */
export async function editInBatches(diary, entity, targets, revise, { onBatch, ...options }) {
	// In date order, a batch rewrites only a few months.
	const records = [...targets].sort(byDate);
	let written = 0;
	for (let start = 0; start < records.length; start += BATCH_SIZE) {
		const batch = records.slice(start, start + BATCH_SIZE);
		written += (await diary.edit(entity, batch, revise, options)).length;
		onBatch(batch.length);
	}
	return written;
}
