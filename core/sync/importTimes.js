import { deletionTime } from './answers.js';

// An import's answers are dated before anything that she logged, so that they never win a conflict.
export const IMPORTED_AT = '2000-01-01T00:00:00.000Z';

/** The time for an import made `now`. A later import gets an earlier one, so that it gives way to those before it. */
export const importTime = (now) => Date.parse(IMPORTED_AT) - Math.floor(now / 100);

export const isImportTime = (at) => at > '1990' && at < IMPORTED_AT;

/** Whether a deletion only undid an import, and she has changed the record on a phone that had not heard of that. */
export const outlivesUndo = (record, deletedAt) =>
	isImportTime(deletedAt) && deletionTime(record) < deletedAt && record.updatedAt >= IMPORTED_AT;
