export const CALMING_PHRASE = 'calming-phrase';

/** The answers that make up her plan. Each is first written in an earlier lesson. */
export const PLAN_PARTS = [
	{ id: CALMING_PHRASE, label: 'What I tell myself', icon: 'anchor', tone: 'primary', longest: 80 },
	{ id: 'flash-plan', label: 'When a flash starts', icon: 'thermometer', tone: 'warm' },
	{ id: 'wind-down', label: 'Before bed', icon: 'sunset', tone: 'sleep' },
	{ id: 'night-plan', label: 'When I wake in the night', icon: 'moon', tone: 'sleep' },
	{ id: 'for-me', label: 'Something for me', icon: 'heart', tone: 'treatment' },
	{ id: 'hard-week-plan', label: 'In a hard week', icon: 'life-buoy', tone: 'mood' },
];
