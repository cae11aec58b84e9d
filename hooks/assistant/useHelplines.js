import { HELPLINES } from '@evenkeel/core/assistant/helplines';
import { create } from 'zustand';
import { phoneRegion } from '@/device/locale';

const useChosenRegion = create(() => ({ region: null }));

/** The numbers for her phone's region, or for the one she picks. `helplines` is undefined where we list none. */
export function useHelplines() {
	const region = useChosenRegion((chosen) => chosen.region) ?? phoneRegion();
	return { region, helplines: HELPLINES[region] };
}

export const chooseRegion = (region) => useChosenRegion.setState({ region });
