export const CYCLE_COUNT = 6;

/** The cooldown's script. Unlike the other guides' it is never loaded apart, because a flash will not wait. */
export const COOLDOWN = {
	intro: {
		title: 'This will pass',
		lead: 'We will take six slow breaths, then try three small things to cool you.',
		note: 'It is a comfort, not a treatment.',
	},
	steps: [{ breaths: CYCLE_COUNT }],
	closing: {
		title: 'Now cool down',
		lead: 'Do whichever you can.',
		items: [
			{ icon: 'layers', title: 'Loosen your layers', detail: 'Open a collar, or lift the covers.' },
			{ icon: 'droplet', title: 'Sip cool water', detail: 'A few small sips are enough.' },
			{ icon: 'watch', title: 'Cool your wrists', detail: 'Use the cold tap, or a damp cloth.' },
		],
	},
	ifNoBetter: {
		guideId: 'cool-water',
		advice:
			'Most hot flashes ease within a few minutes. If you have chest pain, feel faint or are short of breath, call your emergency number.',
	},
};

/** An episode with a run saved on it, or null when it already holds a completed run and this one is not. */
export function withRun(episode, { stepsDone, pauses, isCompleted, rating }) {
	if (episode.cooldownCompleted && !isCompleted) return null;
	return {
		...episode,
		cooldownCompleted: isCompleted,
		cooldownCycles: stepsDone,
		cooldownPauses: pauses,
		afterRating: rating ?? episode.afterRating,
	};
}
