import { advanceCooldown, breathOf, NEW_COOLDOWN, runOf, withRun } from '@evenkeel/core/cooldown/cooldown';
import { useEffect, useReducer, useState } from 'react';
import { onLeavingApp } from '@/device/lifecycle';
import { useScreenAwake } from '@/device/screenAwake';
import { useAccount } from '@/hooks/account/useAccount';
import { showFailure } from '@/lib/toast';
import { logEpisode } from '@/services/episodes/logEpisode';

const TICK_MS = 100;

// Saved as it goes, so that the run is on the episode however she leaves, even if the app is closed.
function useSavedRun(episode, { cycles, pauses, isCompleted, rating }) {
	const { diary } = useAccount();
	useEffect(() => {
		if (!episode) return;
		const run = { cycles, pauses, isCompleted, rating };
		diary
			.edit('episodes', [episode], (stored) => (stored && !stored.deleted ? withRun(stored, run) : null))
			.catch(showFailure);
	}, [diary, episode, cycles, pauses, isCompleted, rating]);
}

/** Runs the cooldown. `begin(episode)` attaches it to a hot flash, and `begin(null)` is practice, which saves nothing. */
export function useCooldown() {
	const { diary } = useAccount();
	const [state, dispatch] = useReducer(advanceCooldown, NEW_COOLDOWN);
	const [episode, setEpisode] = useState(null);
	const isBreathing = state.stage === 'breathing';
	useScreenAwake();
	useSavedRun(episode, runOf(state));

	useEffect(() => {
		if (!isBreathing) return undefined;
		const timer = setInterval(() => dispatch({ type: 'tick', now: Date.now() }), TICK_MS);
		const stopWatching = onLeavingApp(() => dispatch({ type: 'pause' }));
		return () => {
			clearInterval(timer);
			stopWatching();
		};
	}, [isBreathing]);

	function begin(hotFlash) {
		setEpisode(hotFlash);
		dispatch({ type: 'begin', now: Date.now() });
	}

	// The breathing does not wait for the save, and goes on if it fails.
	function logAndBegin() {
		begin(null);
		logEpisode(diary, 'hot_flash').then(setEpisode, showFailure);
	}

	return {
		stage: state.stage,
		breath: breathOf(state),
		rating: state.rating,
		isPractice: episode === null,
		begin,
		logAndBegin,
		pause: () => dispatch({ type: 'pause' }),
		resume: () => dispatch({ type: 'resume', now: Date.now() }),
		next: () => dispatch({ type: 'next' }),
		rate: (rating) => dispatch({ type: 'rate', rating }),
	};
}
