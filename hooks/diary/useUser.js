import { hasPlus } from '@evenkeel/core/diary/plan';
import { localeFirstDayOfWeek } from '@/device/locale';
import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { useClockValue } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';

/** Her profile and plan. They are loaded before any signed-in screen. */
export const useUser = () => useRecords('user')[0];

export function useHasPlus() {
	const user = useUser();
	return useClockValue(({ now }) => hasPlus(user, now));
}

export const useFirstDayOfWeek = () => useUser().firstDayOfWeek ?? localeFirstDayOfWeek();

/** Saves some of her profile's fields at once, and tells her if that fails. */
export function useProfileChange() {
	const { diary } = useAccount();
	return (changes) => diary.updateProfile(changes).catch(showFailure);
}
