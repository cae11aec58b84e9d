import { ASPECTS, BACKGROUND } from './concepts/aspects.js';
import { EVERYDAY, STAGES_AND_HISTORY } from './concepts/life.js';
import { SYMPTOMS } from './concepts/symptoms.js';
import { MEDICINES, OTHER_CARE } from './concepts/treatments.js';
import { holds } from './language/patterns.js';

// The light ones are often only the setting of a question. The heavy ones are hardly ever that.
const OWN_WEIGHTS = {
	illness: 2.2,
	role: 0.6,
	why: 0.9,
	diagnosed: 2.4,
	boxedWarning: 6,
	schedule: 4.2,
	bioidentical: 5,
	sleepTherapy: 5,
	rights: 3,
	review: 2.2,
	stop: 1.8,
	peri: 1.2,
	postmenopause: 1.5,
	partner: 1.5,
	family: 0.8,
	period: 2.2,
	flash: 2.6,
	sleep: 2.8,
	sweat: 2.8,
	hrt: 2.4,
	estrogen: 1.8,
	form: 2.6,
	sex: 2.4,
	cancer: 2.6,
	test: 3,
	thyroid: 2.6,
	appointment: 2.8,
	support: 2.4,
	seeDoctor: 2.4,
	specialist: 2.4,
	difference: 0.8,
	night: 0.8,
};

const weighed = (patterns, weight, role) =>
	Object.entries(patterns).map(([name, pattern]) => ({
		name,
		pattern,
		role,
		weight: OWN_WEIGHTS[name] ?? weight,
	}));

/** Everything that a question can be about. A weight says how much naming it narrows down the answer. */
export const CONCEPTS = [
	...weighed({ ...MEDICINES, ...OTHER_CARE }, 4.2, 'subject'),
	...weighed(STAGES_AND_HISTORY, 3.6, 'subject'),
	...weighed(SYMPTOMS, 3, 'subject'),
	...weighed(EVERYDAY, 2.3, 'everyday'),
	...weighed(ASPECTS, 1.5, 'aspect'),
	...weighed(BACKGROUND, 0.5, 'background'),
];

export const conceptsIn = (text) => CONCEPTS.filter(({ pattern }) => holds(text, pattern));
