import { whatCyclesShow } from '@evenkeel/core/cycles/whatCyclesShow';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

const CONFIRMED_GAPS = 'confirmed:gaps';
const NONE = [];

/** What her cycles show, and a way to confirm on this phone that a long one hid no period. */
export function useCycles(diary, bleeds) {
	const { local } = useAccount().diary;
	const confirmed = useLocalValue(CONFIRMED_GAPS) ?? NONE;
	return {
		...whatCyclesShow(diary, bleeds, confirmed),
		confirmGap: ({ from }) => local.set(CONFIRMED_GAPS, [...confirmed, from]).catch(showFailure),
	};
}
