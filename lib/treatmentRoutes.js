import { opener } from '@/lib/opener';
import { showToast } from '@/lib/toast';

export const openTreatment = opener('/treatment');

/** For something that she may have taken for years, so that its start is asked for and not assumed to be today. */
export const addWhatSheTakes = () => openTreatment({}, { asksStart: 'yes' });

/** `params` may give the change's `type` and its `reason`. */
export const openChange = opener('/treatment-change');

export const openDoses = opener('/doses');

export const openSupply = opener('/supply');

export const askAboutRefill = (treatment) =>
	showToast('Recorded. Your count had run out. Have you had a refill?', {
		label: 'Count',
		onPress: () => openSupply(treatment),
	});
