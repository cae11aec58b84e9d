import { router } from 'expo-router';
import { SLEEPLESS_TAPS } from '@/constants/night';
import { useAccount } from '@/hooks/account/useAccount';
import { useQuickLog } from '@/hooks/episodes/useQuickLog';
import { showFailure } from '@/lib/toast';

// Enough for a check-in that she fills in a few days late.
const TAPS_KEPT = 30;

async function noteSleepless({ local }) {
	const taps = (await local.get(SLEEPLESS_TAPS)) ?? [];
	await local.set(SLEEPLESS_TAPS, [...taps, Date.now()].slice(-TAPS_KEPT));
}

/** What the night screen's three buttons do. Each notes what happened, and opens its guide even if that fails. */
export function useNightHelp() {
	const { diary } = useAccount();
	const log = useQuickLog();
	return {
		hotFlash: () => log('hot_flash').then(() => router.navigate('/cooldown')),
		sleepless: () =>
			noteSleepless(diary)
				.catch(showFailure)
				.then(() => router.navigate('/guide/back-to-sleep')),
		anxious: () => log('anxiety').then(() => router.navigate('/guide/anxiety')),
	};
}
