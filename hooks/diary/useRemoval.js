import { aboutEntity } from '@evenkeel/core/sync/entities';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

/** What goes and returns with a record, as `[entity, records]`. */
async function belongingsOf(diary, entity, { id, date }) {
	const { owns } = aboutEntity(entity);
	if (!owns) return undefined;
	const records = await diary.read(owns.entity, date && { from: date, to: date });
	return [owns.entity, records.filter((record) => owns.ownerOf(record) === id)];
}

/** Deletes a record of an entity, and offers to undo it. */
export function useRemoval(entity, message) {
	const { diary } = useAccount();

	async function remove(record) {
		const belongings = await belongingsOf(diary, entity, record);
		const both = (write) => write(entity, [record]).then(() => belongings && write(...belongings));
		await both(diary.remove);
		showToast(message, { label: 'Undo', onPress: () => both(diary.save).catch(showFailure) });
	}

	return (record) => remove(record).catch(showFailure);
}
