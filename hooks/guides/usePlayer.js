import { advancePlayer, cueOf, newPlayer } from '@evenkeel/core/guides/player';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useReducer } from 'react';
import { onLeavingApp } from '@/device/lifecycle';
import { keepScreenAwake } from '@/device/screenAwake';
import { useCues } from '@/hooks/guides/useCues';

const TICK_MS = 100;

/** Plays a guide's script. It pauses when a call, another app or another screen comes in front. */
export function usePlayer(script) {
	const [state, dispatch] = useReducer(advancePlayer, script, newPlayer);
	const isPlaying = state.stage === 'playing';
	const voice = useCues(cueOf(state));

	// Once it ends the screen may go off, because she may be asleep.
	const needsScreen = isPlaying || state.stage === 'closing';
	useEffect(() => (needsScreen ? keepScreenAwake() : undefined), [needsScreen]);

	useFocusEffect(
		useCallback(() => {
			if (!isPlaying) return undefined;
			const timer = setInterval(() => dispatch({ type: 'tick', now: Date.now() }), TICK_MS);
			const stopWatching = onLeavingApp(() => dispatch({ type: 'pause' }));
			return () => {
				clearInterval(timer);
				stopWatching();
				dispatch({ type: 'pause' });
			};
		}, [isPlaying]),
	);

	return {
		state,
		voice,
		begin: () => dispatch({ type: 'begin', now: Date.now() }),
		pause: () => dispatch({ type: 'pause' }),
		resume: () => dispatch({ type: 'resume', now: Date.now() }),
		next: () => dispatch({ type: 'next' }),
		rate: (rating) => dispatch({ type: 'rate', rating }),
	};
}
