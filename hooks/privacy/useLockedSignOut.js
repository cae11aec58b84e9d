import { useMutation } from '@tanstack/react-query';
import { privacyChoices } from '@/device/privacyChoices';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { signOut } from '@/services/account/endSession';

/** The way past a lock that will not open: her email code then lets her back in. Unsynced entries are kept. */
export function useLockedSignOut() {
	const { diary, sync } = useAccount();
	return useMutation({
		async mutationFn() {
			await sync.now().catch(() => {});
			await signOut({ erase: true });
			// Last, so that closing the app halfway never leaves it signed in and unlocked.
			await privacyChoices.clear(diary.userId);
		},
		onError: showFailure,
	});
}
