import { useEffect, useState } from 'react';
import { onLeavingApp } from '@/device/lifecycle';
import { findVoice, say } from '@/device/speech';
import { touchCue } from '@/device/touchCue';
import { inHerEnglish } from '@/services/english';

/**
 * Gives each cue its touch, and its voice once she has asked for one. Someone may be asleep beside her, so the
 * choice is never remembered. Returns `{ isOn, toggle }`, or null on a device with no voice.
 */
export function useCues({ say: words, touch }) {
	const [voice, setVoice] = useState(null);
	const [isOn, setIsOn] = useState(false);

	useEffect(() => {
		findVoice().then(setVoice);
	}, []);

	useEffect(() => {
		if (touch) touchCue(touch);
	}, [words, touch]);

	useEffect(() => {
		if (!isOn || !words) return undefined;
		const hush = say(inHerEnglish(words), voice);
		const stopWatching = onLeavingApp(hush);
		return () => {
			stopWatching();
			hush();
		};
	}, [isOn, words, voice]);

	return voice && { isOn, toggle: () => setIsOn(!isOn) };
}
