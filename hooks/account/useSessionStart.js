import { useEffect } from 'react';
import { watchConnection } from '@/device/lifecycle';
import { storage } from '@/device/storage';
import { closeMarkedSession } from '@/hooks/account/closingSession';
import { followOtherTab, resumeSession, suspendSession } from '@/hooks/account/session';
import { showFailure } from '@/lib/toast';

/** Opens the last session, follows other tabs, and delivers a sign-out that was made offline. */
export function useSessionStart() {
	useEffect(() => {
		resumeSession();
		return suspendSession;
	}, []);

	useEffect(() => storage.onChangeElsewhere((key) => followOtherTab(key).catch(showFailure)), []);
	useEffect(() => watchConnection((isOnline) => isOnline && closeMarkedSession()), []);
}
