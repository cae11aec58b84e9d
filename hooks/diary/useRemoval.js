import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

/** Deletes a record of an entity, and offers to undo it. */
export function useRemoval(entity, message) {
	const { diary } = useAccount();
	return (record) => {
		const undo = { label: 'Undo', onPress: () => diary.save(entity, [record]).catch(showFailure) };
		return diary.remove(entity, [record]).then(() => showToast(message, undo), showFailure);
	};
}
