import { episodeAt } from '@evenkeel/core/episodes/episodeAt';
import { newId } from '@/device/ids';
import { phoneTimeZone } from '@/device/locale';

/** Saves an episode of a type at this moment, and resolves to it. */
export async function logEpisode(diary, type) {
	const [episode] = await diary.save('episodes', [
		episodeAt(Date.now(), phoneTimeZone(), { id: newId(), type }),
	]);
	return episode;
}
