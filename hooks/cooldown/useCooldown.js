import { COOLDOWN, withRun } from '@evenkeel/core/cooldown/cooldown';
import { runOf } from '@evenkeel/core/guides/player';
import { useEffect, useState } from 'react';
import { useAccount } from '@/hooks/account/useAccount';
import { usePlayer } from '@/hooks/guides/usePlayer';
import { showFailure } from '@/lib/toast';
import { logEpisode } from '@/services/episodes/logEpisode';

const PRACTICE = { episode: null, isLoggedHere: false };

// Saved as it goes, so that the run is on the episode however she leaves, even if the app is closed.
function useSavedRun(episode, { stepsDone, pauses, isCompleted, rating }) {
	const { diary } = useAccount();
	useEffect(() => {
		if (!episode) return;
		const run = { stepsDone, pauses, isCompleted, rating };
		diary
			.edit('episodes', [episode], (stored) => (stored && !stored.deleted ? withRun(stored, run) : null))
			.catch(showFailure);
	}, [diary, episode, stepsDone, pauses, isCompleted, rating]);
}

/** Runs the cooldown. `begin(episode)` attaches it to a hot flash, and `begin(null)` is practice, which saves nothing. */
export function useCooldown() {
	const { diary } = useAccount();
	const player = usePlayer(COOLDOWN);
	const [{ episode, isLoggedHere }, attach] = useState(PRACTICE);
	useSavedRun(episode, runOf(player.state));

	function begin(hotFlash) {
		attach({ episode: hotFlash, isLoggedHere: false });
		player.begin();
	}

	// The breathing does not wait for the save, and goes on if it fails.
	function logAndBegin() {
		begin(null);
		logEpisode(diary, 'hot_flash').then(
			(logged) => attach({ episode: logged, isLoggedHere: true }),
			showFailure,
		);
	}

	const undoLog = () => diary.remove('episodes', [episode]).then(() => attach(PRACTICE), showFailure);

	return { player, isPractice: episode === null, begin, logAndBegin, undoLog: isLoggedHere ? undoLog : null };
}
