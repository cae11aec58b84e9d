import fnv1a from '@sindresorhus/fnv1a';
import { LIMITS } from '../limits.js';

/** Names a note without keeping its words. */
export const noteFingerprint = (note) => `n${fnv1a(note, { size: 32 })}`;

/** The key under which `changedAt` remembers when she replaced a note. */
export const replacedNoteKey = (field, note) => `${field}~${noteFingerprint(note)}`;

/** A day's note with a saved note added, or null when the two do not fit in one. */
export function joinNotes(note, savedText) {
	if (note?.includes(savedText)) return note;
	const joined = note ? `${note}\n\n${savedText}` : savedText;
	return joined.length <= LIMITS.noteLength ? joined : null;
}
