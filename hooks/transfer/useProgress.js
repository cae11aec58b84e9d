import { useState } from 'react';

/** A whole percentage. `between(from, to)` makes the callback that moves it over one stage of a job. */
export function useProgress() {
	const [percent, setPercent] = useState(0);
	return {
		percent,
		restart: () => setPercent(0),
		between: (from, to) => (share) => setPercent(Math.round(from + (to - from) * share)),
	};
}
