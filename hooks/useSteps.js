import { useState } from 'react';

/** The current step of a form. Give `scrollProps` to its Screen, so that each step starts at the top. */
export function useSteps(firstStep) {
	const [step, setStep] = useState(firstStep);
	const [scroller, setScroller] = useState(null);

	function goToStep(next) {
		setStep(next);
		scroller?.scrollTo({ y: 0, animated: false });
	}

	return { step, goToStep, scroller, scrollProps: { ref: setScroller } };
}
