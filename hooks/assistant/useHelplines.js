import { HELPLINES } from '@evenkeel/core/assistant/helplines';
import { phoneRegion } from '@/device/locale';
import { useAccount } from '@/hooks/account/useAccount';
import { useLocalValue } from '@/hooks/diary/useLocalValue';
import { showFailure } from '@/lib/toast';

const CHOSEN_REGION = 'helplineRegion';

/** The numbers for her phone's region, or for the one she picks. `helplines` is undefined where we list none. */
export function useHelplines() {
	const { local } = useAccount().diary;
	const region = useLocalValue(CHOSEN_REGION) ?? phoneRegion();
	return {
		region,
		helplines: HELPLINES[region],
		chooseRegion: (chosen) => local.set(CHOSEN_REGION, chosen).catch(showFailure),
	};
}
