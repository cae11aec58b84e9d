import { instantField } from '@evenkeel/core/schemas/fields';
import { noteFingerprint } from '@evenkeel/core/sync/notes';
import * as z from 'zod';

const REMEMBERED_NOTES = 50;

// What her phone says it did to the note: those that she saw and replaced, and when she wrote the present one.
const noteEditsSchema = z.object({
	replaced: z.array(z.string().regex(/^n\d{1,10}$/)),
	writtenAt: instantField.optional(),
});

/** Whether the loser's note would vanish without her having removed it, or having been offered it before. */
function isLostUnseen({ uploaded, loser, noteEdits, settled }) {
	if (!noteEdits) return false;
	const fingerprint = noteFingerprint(loser.note);
	if (loser !== uploaded) return !noteEdits.replaced.includes(fingerprint);
	return !settled.has(fingerprint) || noteEdits.writtenAt > settled.get(fingerprint);
}

/**
 * Decides what becomes of a note when two versions of a check-in meet. `settledNotes` remembers when each note
 * was removed by her or saved for her, so that a stale copy never brings one back.
 * @returns {{ settledNotes?: object, savedNote?: object }}
 */
export function settleNotes({ uploaded, winner, loser, settledNotes, noteEdits: claimed }) {
	const noteEdits = claimed && noteEditsSchema.safeParse(claimed).data;
	const settled = new Map(Object.entries(settledNotes ?? {}));
	const gone = [...(noteEdits?.replaced ?? [])];
	let savedNote;

	if (loser?.note && loser.note !== winner.note) {
		const { date, note, updatedAt } = loser;
		const fingerprint = noteFingerprint(note);
		if (!winner.note?.includes(note) && isLostUnseen({ uploaded, loser, noteEdits, settled }))
			savedNote = { id: `${date}@${updatedAt}@${fingerprint}`, date, text: note, updatedAt };
		gone.push(fingerprint);
	}

	for (const fingerprint of gone) {
		if (uploaded.updatedAt > (settled.get(fingerprint) ?? '')) settled.set(fingerprint, uploaded.updatedAt);
	}
	const remembered = [...settled].slice(-REMEMBERED_NOTES);
	return { savedNote, settledNotes: settled.size > 0 ? Object.fromEntries(remembered) : undefined };
}
