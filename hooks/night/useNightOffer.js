import { nightAt, USUAL_SLEEPING_HOURS } from '@evenkeel/core/night/sleepingHours';
import { useEffect } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useUser } from '@/hooks/diary/useUser';
import { useClockValue } from '@/hooks/useClock';

const OFFERED_ON = 'nightScreenOfferedOn';

/** Whether to offer the night screen: on the first night that she opens the app, until she answers. */
export function useNightOffer() {
	const { diary } = useAccount();
	const isUnanswered = (useUser().nightScreen ?? null) === null;
	const night = useClockValue(
		({ now, timeZone }) => isUnanswered && nightAt(now, timeZone, USUAL_SLEEPING_HOURS),
	);
	const offeredOn = useLocalValue(OFFERED_ON);

	useEffect(() => {
		// If this cannot be kept, the offer waits for another night.
		if (night && offeredOn === null) diary.local.set(OFFERED_ON, night).catch(() => {});
	}, [diary, night, offeredOn]);

	return Boolean(night) && offeredOn === night;
}
