/** For each goal, the library's `answer` to begin with, and the `subject` that Trends opens on. */
export const GOAL_STARTS = {
	hotFlashes: { answer: 'flash-treatments', subject: 'hot-flashes' },
	sleep: { answer: 'sleep', subject: 'sleepQuality' },
	mood: { answer: 'mood-swings', subject: 'mood' },
	periods: { answer: 'period-changes' },
	treatment: { answer: 'hrt-onset' },
	doctor: { answer: 'appointment' },
};
