import { joinNotes, savedNoteOf } from '@evenkeel/core/sync/notes';

async function homeOf(diary, { date, answerId }) {
	if (answerId) {
		const answer = (await diary.read('courseAnswers')).find(({ id }) => id === answerId);
		return { entity: 'courseAnswers', field: 'text', record: answer ?? { id: answerId } };
	}
	const [checkIn] = await diary.read('checkIns', { from: date, to: date });
	return { entity: 'checkIns', field: 'note', record: checkIn ?? { id: date, date, tracked: [] } };
}

/**
 * Adds a saved note to its day's note, or its answer in the course. If the two do not fit in one, they change places.
 * Each step leaves both texts stored, so a kill between two loses neither.
 */
export async function restoreNote(diary, savedNote) {
	const { text } = savedNote;
	const { entity, field, record } = await homeOf(diary, savedNote);
	const joined = joinNotes(record[field], text);
	if (!joined) await diary.save('savedNotes', [savedNoteOf(record[field], savedNote)]);
	await diary.saveForm(entity, { opened: record, values: { [field]: joined ?? text } });
	await diary.remove('savedNotes', [savedNote]);
}
