import { useEffect } from 'react';
import { spokenCue, touchCue } from '@/device/breathCues';

/** Tells a screen reader each time the words change, with a touch if `touch` is 'in', 'out' or 'end'. */
export function useCue(words, touch) {
	useEffect(() => {
		spokenCue(words);
		if (touch) touchCue(touch);
	}, [words, touch]);
}
