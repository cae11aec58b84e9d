import { useMutation } from '@tanstack/react-query';
import { deleteAccount } from '@/api/account';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { endSession } from '@/services/account/endSession';

/** Deletes her account on the server, and only then clears this phone. Her other phones follow at their next sync. */
export function useAccountDeletion() {
	const { client } = useAccount();
	return useMutation({
		async mutationFn() {
			await deleteAccount(client);
			// The dialog goes with the session, so a failure from here on is shown as a toast.
			await endSession({ erase: true, endedBy: 'account_deleted' }).catch(showFailure);
		},
	});
}
