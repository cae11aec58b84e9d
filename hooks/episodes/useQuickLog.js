import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';
import { logEpisode } from '@/services/episodes/logEpisode';

/** Logs an episode of a type at this moment, and offers to undo it. */
export function useQuickLog() {
	const { diary } = useAccount();
	return (type) =>
		logEpisode(diary, type).then((episode) => {
			const undo = { label: 'Undo', onPress: () => diary.remove('episodes', [episode]).catch(showFailure) };
			showToast(`${EPISODE_TYPES[type]} logged`, undo);
		}, showFailure);
}
