import { joinNotes } from '@evenkeel/core/sync/notes';
import { newId } from '@/device/ids';

/**
 * Adds a saved note to its day's note. If the two do not fit in one, they change places.
 * Each step leaves both texts stored, so a kill between two loses neither.
 */
export async function restoreNote(diary, savedNote) {
	const { date, text } = savedNote;
	const [checkIn = { id: date, date, tracked: [] }] = await diary.read('checkIns', { from: date, to: date });
	const joined = joinNotes(checkIn.note, text);
	if (!joined) await diary.save('savedNotes', [{ id: newId(), date, text: checkIn.note }]);
	await diary.saveForm('checkIns', { opened: checkIn, values: { ...checkIn, note: joined ?? text } });
	await diary.remove('savedNotes', [savedNote]);
}
