import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { episodeAt } from '@evenkeel/core/episodes/episodeAt';
import { newId } from '@/device/ids';
import { phoneTimeZone } from '@/device/locale';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure, showToast } from '@/lib/toast';

/** Saves an episode of a type at this moment, and resolves to it. */
export async function logEpisode(diary, type) {
	const [episode] = await diary.save('episodes', [
		episodeAt(Date.now(), phoneTimeZone(), { id: newId(), type }),
	]);
	return episode;
}

/** Logs an episode of a type at this moment, and offers to undo it. */
export function useQuickLog() {
	const { diary } = useAccount();
	return (type) =>
		logEpisode(diary, type).then((episode) => {
			const undo = { label: 'Undo', onPress: () => diary.remove('episodes', [episode]).catch(showFailure) };
			showToast(`${EPISODE_TYPES[type]} logged`, undo);
		}, showFailure);
}
