import { newId } from '@/device/ids';
import { useAccount } from '@/hooks/account/useAccount';
import { usePlayer } from '@/hooks/guides/usePlayer';
import { showFailure } from '@/lib/toast';
import { readClock } from '@/services/clock';

/** Plays a guide, and keeps her rating of it. */
export function useGuide(guideId, script) {
	const { diary } = useAccount();
	const player = usePlayer(script);

	function rate(rating) {
		const { now, today } = readClock();
		player.rate(rating);
		diary
			.save('guideRuns', [{ id: newId(), guideId, rating, at: new Date(now).toISOString(), date: today }])
			.catch(showFailure);
	}

	return { ...player, rate };
}
