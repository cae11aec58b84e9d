import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

// What goes and returns with a record, as `[entity, records]`.
const BELONGINGS = {
	checkIns: async (diary, { date }) => [
		'savedNotes',
		(await diary.read('savedNotes', { from: date, to: date })).filter(({ answerId }) => !answerId),
	],
	treatments: async (diary, { id }) => [
		'doses',
		(await diary.read('doses')).filter(({ treatmentId }) => treatmentId === id),
	],
};

/** Deletes a record of an entity, and offers to undo it. */
export function useRemoval(entity, message) {
	const { diary } = useAccount();

	async function remove(record) {
		const belongings = await BELONGINGS[entity]?.(diary, record);
		const both = (write) => write(entity, [record]).then(() => belongings && write(...belongings));
		await both(diary.remove);
		showToast(message, { label: 'Undo', onPress: () => both(diary.save).catch(showFailure) });
	}

	return (record) => remove(record).catch(showFailure);
}
