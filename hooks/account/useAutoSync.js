import { useEffect } from 'react';
import { onReturnToApp } from '@/device/lifecycle';
import { useAccount } from '@/hooks/account/useAccount';
import { useTimeZone } from '@/hooks/useClock';
import { useIsOnline } from '@/hooks/useIsOnline';

// The zone is written after a pull, so that it never carries an old profile over a newer one.
async function syncWithZone({ diary, sync }, timezone) {
	await sync.now();
	await diary.edit('user', [{ id: diary.userId }], (user) =>
		user.timezone === timezone ? null : { ...user, timezone },
	);
}

/** Syncs at launch, on each return to the app and when the connection comes back. */
export function useAutoSync() {
	const account = useAccount();
	const isOnline = useIsOnline();
	const timeZone = useTimeZone();

	useEffect(() => {
		if (!isOnline) return undefined;
		// A failure is retried with backoff, and Settings shows it.
		const catchUp = () => syncWithZone(account, timeZone).catch(() => {});
		catchUp();
		return onReturnToApp(catchUp);
	}, [account, isOnline, timeZone]);
}
