import { useEffect, useState } from 'react';

const PAUSE_MS = 500;

/** A text as it was when she last paused in typing it, for work that is too slow to do on every key. */
export function useSettled(text) {
	const [settled, setSettled] = useState(text);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(text), PAUSE_MS);
		return () => clearTimeout(timer);
	}, [text]);
	return settled;
}
