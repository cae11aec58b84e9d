// Loaded on first use. It imports nothing else from core, or the web build would fetch what they share at launch.
import anxiety from './scripts/anxiety.js';
import backToSleep from './scripts/backToSleep.js';
import coolWater from './scripts/coolWater.js';
import muscles from './scripts/muscles.js';
import windDown from './scripts/windDown.js';

export const SCRIPTS = {
	anxiety,
	'back-to-sleep': backToSleep,
	'wind-down': windDown,
	muscles,
	'cool-water': coolWater,
};
