import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

/** Deletes a record of an entity, and offers to undo it. A day's saved notes go and return with its check-in. */
export function useRemoval(entity, message) {
	const { diary } = useAccount();

	async function remove(record) {
		const notes =
			entity === 'checkIns' ? await diary.read('savedNotes', { from: record.date, to: record.date }) : [];
		const both = (write) => write(entity, [record]).then(() => write('savedNotes', notes));
		await both(diary.remove);
		showToast(message, { label: 'Undo', onPress: () => both(diary.save).catch(showFailure) });
	}

	return (record) => remove(record).catch(showFailure);
}
