import { joinNotes } from '@evenkeel/core/sync/notes';
import { useMutation } from '@tanstack/react-query';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { useDiskQuery } from '@/hooks/diary/useDiskQuery';
import { showFailure, showToast } from '@/lib/toast';

/** Her saved notes from every day, oldest first. */
export function useAllSavedNotes() {
	const { diary } = useAccount();
	const { data = [], error } = useDiskQuery(['savedNotes'], () => diary.read('savedNotes'), {
		throwOnError: false,
	});
	return { notes: data, error };
}

// Each step leaves both texts stored, so a kill between two loses neither.
async function restore(diary, savedNote) {
	const { date, text } = savedNote;
	const [checkIn = { id: date, date, tracked: [] }] = await diary.read('checkIns', { from: date, to: date });
	const joined = joinNotes(checkIn.note, text);
	if (!joined) await diary.save('savedNotes', [{ id: newId(), date, text: checkIn.note }]);
	await diary.save('checkIns', [{ ...checkIn, note: joined ?? text }]);
	await diary.remove('savedNotes', [savedNote]);
}

/** Adds a saved note to its day's note. If the two do not fit in one, they change places. */
export function useNoteRestoring() {
	const { diary } = useAccount();
	return useMutation({
		mutationFn: (savedNote) => restore(diary, savedNote),
		onSuccess: () => showToast('Note restored'),
		onError: showFailure,
	});
}
