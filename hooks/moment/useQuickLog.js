import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { readClock } from '@/hooks/useClock';
import { showFailure, showToast } from '@/lib/toast';

/** Logs an episode of a type at this moment, and offers to undo it. */
export function useQuickLog() {
	const { diary } = useAccount();
	return (type) => {
		const { now, today } = readClock();
		const episode = { id: newId(), type, at: new Date(now).toISOString(), date: today, source: 'app' };
		const undo = { label: 'Undo', onPress: () => diary.remove('episodes', [episode]).catch(showFailure) };
		return diary
			.save('episodes', [episode])
			.then(() => showToast(`${EPISODE_TYPES[type]} logged`, undo), showFailure);
	};
}
