import fnv1a from '@sindresorhus/fnv1a';
import { LIMITS } from '../limits.js';
import { fieldOf } from './answers.js';

const ANSWER_NOTE_PREFIX = 'answer@';

/** Names a note without keeping its words. */
const noteFingerprint = (note) => `n${fnv1a(note, { size: 32 })}`;

/** The saved note for some words of hers. The same words make the same one, whichever side saves them. */
export const savedNoteOf = (text, { date, answerId }) =>
	answerId
		? { id: ANSWER_NOTE_PREFIX + noteFingerprint(answerId + text), date, text, answerId }
		: { id: `${date}@${noteFingerprint(text)}`, date, text };

/** The date of the check-in that a saved note came from. One from the course has none, which its id alone shows. */
export const dayOfNote = ({ id, date, answerId }) =>
	answerId || id.startsWith(ANSWER_NOTE_PREFIX) ? undefined : date;

/** The key under which `changedAt` remembers when she replaced a note. */
export const replacedNoteKey = (field, note) => `${field}~${noteFingerprint(note)}`;

export const isReplacedNoteKey = (key) => key.includes('~n') && key[fieldOf(key).length] === '~';

/** A day's note with a saved note added, or null when the two do not fit in one. */
export function joinNotes(note, savedText) {
	if (note?.includes(savedText)) return note;
	const joined = note ? `${note}\n\n${savedText}` : savedText;
	return joined.length <= LIMITS.noteLength ? joined : null;
}
