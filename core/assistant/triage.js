import { isCrisis } from './triage/crisis.js';
import { EMERGENCIES, INJURIES } from './triage/emergencies.js';
import { readingsOf } from './triage/readings.js';

/** The first that applies decides. */
const URGENT_SIGNS = [
	...INJURIES.map((sign) => ({ ...sign, kind: 'emergency' })),
	{ id: 'crisis', kind: 'crisis', applies: isCrisis, sources: ['nhsLowMood'] },
	...EMERGENCIES.map((sign) => ({ ...sign, kind: 'emergency' })),
];

export const urgentSignIn = (readings) => URGENT_SIGNS.find(({ applies }) => readings.some(applies)) ?? null;

/** The urgent sign that a message names, with its `kind`, or null. It needs no model, so the phone can run it. */
export const triage = (message) => urgentSignIn(readingsOf(message));
