import { noteFingerprint } from '@evenkeel/core/sync/notes';

const REMEMBERED_NOTES = 20;

/**
 * The mark on an entry that `record` is about to replace. For a check-in, `noteEdits` tells the server
 * which notes she replaced knowingly and when she wrote this one, so that it can tell an edit from a conflict.
 */
export function unsyncedMark(entity, entry, record) {
	if (entity !== 'checkIns') return {};
	const noteEdits = entry?.unsynced?.noteEdits ?? { replaced: [] };
	const before = entry?.record.note || null;
	if (before === (record.note || null)) return { noteEdits };

	const replaced = [...new Set([...noteEdits.replaced, ...(before ? [noteFingerprint(before)] : [])])];
	// The first stays, because it is the one that the server holds.
	if (replaced.length > REMEMBERED_NOTES) replaced.splice(1, 1);
	return { noteEdits: { replaced, writtenAt: record.updatedAt } };
}
