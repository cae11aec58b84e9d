import { rangeEnding } from '@evenkeel/core/dates';
import { readNight } from '@evenkeel/core/night/readNight';
import { sleepingHoursOf } from '@evenkeel/core/night/sleepingHours';
import { SLEEPLESS_TAPS } from '@/constants/night';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useTimeZone } from '@/hooks/useClock';

/** What she logged in the night that ends on `date`, as `readNight` gives it, or undefined while it loads. */
export function useNight(date) {
	const episodes = useRecords('episodes', rangeEnding(date, 2));
	const sleepless = useLocalValue(SLEEPLESS_TAPS);
	const timeZone = useTimeZone();
	const user = useUser();
	if (!episodes || sleepless === undefined) return undefined;
	return readNight({ episodes, sleepless: sleepless ?? [] }, date, {
		timeZone,
		hours: sleepingHoursOf(user),
	});
}
