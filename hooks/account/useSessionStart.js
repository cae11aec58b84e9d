import { useEffect } from 'react';
import { watchConnection } from '@/device/connection';
import { storage } from '@/device/storage';
import { showFailure } from '@/lib/toast';
import { closeMarkedSession } from '@/services/account/pendingSignOut';
import { suspendSession } from '@/services/account/session';
import { followOtherTab, resumeSession } from '@/services/account/startSession';

/** Opens the last session, follows other tabs, and delivers a sign-out that was made offline. */
export function useSessionStart() {
	useEffect(() => {
		resumeSession();
		return suspendSession;
	}, []);

	useEffect(() => storage.onChangeElsewhere((key) => followOtherTab(key).catch(showFailure)), []);
	useEffect(() => watchConnection((isOnline) => isOnline && closeMarkedSession()), []);
}
