import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

/** What she can do about changes that the server refused. */
export function useRefusedChanges() {
	const { diary, sync } = useAccount();
	return {
		retry: (changes) => diary.outbox.retry(changes).then(sync.soon, showFailure),
		discard: (changes) =>
			diary
				.discard(changes)
				.then(sync.soon)
				.then(() => showToast('Change discarded'), showFailure),
	};
}
