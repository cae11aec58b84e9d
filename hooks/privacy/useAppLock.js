import { useQuery } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { onReturnToApp } from '@/device/lifecycle';
import { screenLock } from '@/device/screenLock';
import { switcherCover } from '@/device/switcherCover';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { createAppLock } from '@/services/privacy/createAppLock';

export const AppLockContext = createContext(null);

// A lock would be no use if the app switcher showed the screen behind it.
const isCovered = (choices) => choices.isCoverOn || Boolean(choices.lockKey);

/** Runs the app lock and the app switcher's cover for as long as she is signed in. */
export function useAppLock() {
	const { diary, savedChoices } = useAccount();
	const [lock] = useState(() => createAppLock(diary.userId, savedChoices));
	const { choices, isLocked } = useStore(lock.state);
	const isCoverOn = isCovered(choices);

	useEffect(() => lock.start(), [lock]);
	useEffect(() => {
		if (!switcherCover || !isCoverOn) return undefined;
		switcherCover.set(true).catch(showFailure);
		return () => void switcherCover.set(false).catch(showFailure);
	}, [isCoverOn]);

	return { lock, isLocked };
}

/** The two switches in Settings. `cover` is null where there is no app switcher. */
export function useLockSettings() {
	const lock = use(AppLockContext);
	const choices = useStore(lock.state, (state) => state.choices);
	const { data: canLock, refetch } = useQuery({ queryKey: ['screenLock'], queryFn: screenLock.isAvailable });
	useEffect(() => onReturnToApp(refetch), [refetch]);

	return {
		canLock,
		isLockOn: Boolean(choices.lockKey),
		setLockOn: (isOn) => lock.setLockOn(isOn).catch(showFailure),
		cover: switcherCover && { isOn: isCovered(choices), blocksScreenshots: switcherCover.blocksScreenshots },
		setCoverOn: (isOn) => lock.setCoverOn(isOn).catch(showFailure),
	};
}
