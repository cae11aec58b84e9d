export const BREATH_SECONDS = { in: 4, out: 6 };
export const CYCLE_COUNT = 6;

const CYCLE_SECONDS = BREATH_SECONDS.in + BREATH_SECONDS.out;
const BREATHING_SECONDS = CYCLE_COUNT * CYCLE_SECONDS;

/** `second` counts the whole seconds breathed, and `zeroAt` is the instant from which they are counted. */
export const NEW_COOLDOWN = { stage: 'intro', second: 0, zeroAt: null, pauses: 0, rating: null };

const breatheOn = (state, { now }) => ({ ...state, stage: 'breathing', zeroAt: now - state.second * 1000 });

const TRANSITIONS = {
	intro: { begin: breatheOn },
	breathing: {
		tick(state, { now }) {
			const second = Math.min(Math.floor((now - state.zeroAt) / 1000), BREATHING_SECONDS);
			// The phone's clock was set back.
			if (second < state.second) return breatheOn(state, { now });
			if (second === state.second) return state;
			return { ...state, second, stage: second === BREATHING_SECONDS ? 'cooling' : 'breathing' };
		},
		// Nobody picks up half a breath, so the cycle starts again.
		pause: (state) => ({
			...state,
			stage: 'paused',
			second: state.second - (state.second % CYCLE_SECONDS),
			pauses: state.pauses + 1,
		}),
	},
	paused: { resume: breatheOn },
	cooling: { next: (state) => ({ ...state, stage: 'rating' }) },
	rating: { rate: (state, { rating }) => ({ ...state, stage: 'done', rating }) },
	done: {},
};

/** The state after an event `{ type, now, rating }`. An event that its stage does not take changes nothing. */
export const advanceCooldown = (state, event) =>
	TRANSITIONS[state.stage][event.type]?.(state, event) ?? state;

/** Where she is in the breathing. `cycle` counts from 0. */
export function breathOf({ second }) {
	const intoCycle = second % CYCLE_SECONDS;
	const isIn = intoCycle < BREATH_SECONDS.in;
	return {
		cycle: Math.floor(second / CYCLE_SECONDS),
		direction: isIn ? 'in' : 'out',
		secondsLeft: (isIn ? BREATH_SECONDS.in : CYCLE_SECONDS) - intoCycle,
	};
}

/** How far a run has come, which is all that is kept of it if she leaves now. */
export const runOf = (state) => ({
	cycles: breathOf(state).cycle,
	pauses: state.pauses,
	isCompleted: state.stage === 'rating' || state.stage === 'done',
	rating: state.rating,
});

/** An episode with a run saved on it, or null when it already holds a completed run and this one is not. */
export function withRun(episode, { cycles, pauses, isCompleted, rating }) {
	if (episode.cooldownCompleted && !isCompleted) return null;
	return {
		...episode,
		cooldownCompleted: isCompleted,
		cooldownCycles: cycles,
		cooldownPauses: pauses,
		afterRating: rating ?? episode.afterRating,
	};
}
