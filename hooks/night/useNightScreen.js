import { nightAt, sleepingHoursOf } from '@evenkeel/core/night/sleepingHours';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { onHidingApp, onReturnToApp } from '@/device/lifecycle';
import { useSession } from '@/hooks/account/useSession';
import { useClockValue } from '@/hooks/useClock';
import { liveRecords } from '@/store/shards';

const NO_DIARY = createStore(() => ({ shards: {} }));

// The night for which she has asked for the day screen.
const dayScreen = createStore(() => ({ setAside: null }));

// The shell asks from outside her account, where `useUser` cannot go.
function useProfileIfSignedIn() {
	const { account } = useSession();
	const shard = useStore(account?.diary.state ?? NO_DIARY, ({ shards }) => shards.user);
	return shard && liveRecords([shard])[0];
}

/** `night` is the date on which she will wake, during the sleeping hours of someone who has the night screen on. */
export function useNightScreen() {
	const user = useProfileIfSignedIn();
	const night = useClockValue(({ now, timeZone }) =>
		user?.nightScreen ? nightAt(now, timeZone, sleepingHoursOf(user)) : null,
	);
	const { setAside } = useStore(dayScreen);
	return {
		night,
		isShown: night !== null && night !== setAside,
		showDay: () => dayScreen.setState({ setAside: night }),
		showNight: () => dayScreen.setState({ setAside: null }),
	};
}

/**
 * Whether to darken the app while it is out of sight. A phone reopens it as it last looked, perhaps at 3 am.
 * Putting it away also ends a visit to the day screen.
 */
export function useIsCurtained() {
	const hasNightScreen = Boolean(useProfileIfSignedIn()?.nightScreen);
	const [isHidden, setIsHidden] = useState(false);
	useEffect(() => {
		if (!hasNightScreen) return undefined;
		return onHidingApp(() => {
			setIsHidden(true);
			dayScreen.setState({ setAside: null });
		});
	}, [hasNightScreen]);
	useEffect(() => onReturnToApp(() => setIsHidden(false)), []);
	return isHidden;
}
