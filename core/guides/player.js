// The one player. A script's `steps` are `{ say, seconds, touch }` or `{ breaths }`, and it may end with a `closing` list.
export const BREATH_SECONDS = { in: 4, out: 6 };

const BREATH_WORDS = { in: 'Breathe in', out: 'Breathe out' };

function timelineOf({ steps }) {
	const seconds = BREATH_SECONDS.in + BREATH_SECONDS.out;
	const eachBreath = ({ breaths }) =>
		Array.from({ length: breaths }, (_, index) => ({ breath: index + 1, breaths, seconds }));
	let end = 0;
	return steps
		.flatMap((step) => (step.breaths ? eachBreath(step) : step))
		.map((step) => ({ ...step, start: end, end: (end += step.seconds) }));
}

/** `second` counts the whole seconds played, and `zeroAt` is the instant from which they are counted. */
export const newPlayer = (script) => ({
	script,
	timeline: timelineOf(script),
	stage: 'intro',
	second: 0,
	zeroAt: null,
	pauses: 0,
	rating: null,
});

export const lengthOf = ({ timeline }) => timeline.at(-1).end;

const stepOf = ({ timeline, second }) => timeline.find(({ end }) => second < end);

const playOn = (state, { now }) => ({ ...state, stage: 'playing', zeroAt: now - state.second * 1000 });

const TRANSITIONS = {
	intro: { begin: playOn },
	playing: {
		tick(state, { now }) {
			const second = Math.min(Math.floor((now - state.zeroAt) / 1000), lengthOf(state));
			// The phone's clock was set back.
			if (second < state.second) return playOn(state, { now });
			if (second === state.second) return state;
			if (second < lengthOf(state)) return { ...state, second };
			return { ...state, second, stage: state.script.closing ? 'closing' : 'rating' };
		},
		// Nobody picks up half a breath or half a sentence, so the step starts again.
		pause: (state) => ({ ...state, stage: 'paused', second: stepOf(state).start, pauses: state.pauses + 1 }),
	},
	paused: { resume: playOn },
	closing: { next: (state) => ({ ...state, stage: 'rating' }) },
	rating: { rate: (state, { rating }) => ({ ...state, stage: 'done', rating }) },
	done: {},
};

/** The state after an event `{ type, now, rating }`. An event that its stage does not take changes nothing. */
export const advancePlayer = (state, event) => TRANSITIONS[state.stage][event.type]?.(state, event) ?? state;

/** The step that is playing or paused. A breath also has its `direction`, and the `secondsLeft` of that. */
export function momentOf(state) {
	const step = stepOf(state);
	if (!step.breath) return step;
	const turn = step.start + BREATH_SECONDS.in;
	const direction = state.second < turn ? 'in' : 'out';
	const secondsLeft = (direction === 'in' ? turn : step.end) - state.second;
	return { ...step, say: BREATH_WORDS[direction], touch: direction, direction, secondsLeft };
}

/** What to `say` and the `touch` to give now, if any. A guide that may send her to sleep ends with neither. */
export function cueOf(state) {
	const { closing, endsInSleep } = state.script;
	if (state.stage === 'playing') return { touch: 'out', ...momentOf(state) };
	if (state.stage === 'closing')
		return { say: [closing, ...closing.items].map(({ title }) => `${title}.`).join(' '), touch: 'end' };
	return state.stage === 'rating' && !closing && !endsInSleep ? { touch: 'end' } : {};
}

/** How far a run has come, which is all that is kept of it if she leaves now. */
export const runOf = ({ timeline, second, pauses, stage, rating }) => ({
	stepsDone: timeline.filter(({ end }) => end <= second).length,
	pauses,
	isCompleted: stage === 'rating' || stage === 'done',
	rating,
});
