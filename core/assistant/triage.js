import { words } from '../library/language/patterns.js';
import { CONCERNS } from './triage/concerns.js';
import { isCrisis } from './triage/crisis.js';
import { isUnexplained, soundsSombre } from './triage/crisisHints.js';
import { EMERGENCIES, INJURIES } from './triage/emergencies.js';
import { readingsOf } from './triage/readings.js';
import { asksForDiagnosis, asksForDose } from './triage/requests.js';
import { soundsUnwell } from './triage/warningFeatures.js';

const ABOUT_HER = words`i, my, me, mine, found, noticed, had, been, got, today, tonight, yesterday, now,
	this`;
const OPENS_AS_QUESTION = words`^(is|are|can|does|do|why|what|when|which|how|should)`;

const isPersonal = ({ mentions }) => mentions(ABOUT_HER) || !mentions(OPENS_AS_QUESTION);

// The first that applies decides.
const RULES = [
	...INJURIES.map((sign) => ({ ...sign, kind: 'emergency' })),
	{ kind: 'crisis', applies: isCrisis, sources: ['nhsLowMood'] },
	...EMERGENCIES.map((sign) => ({ ...sign, kind: 'emergency' })),
	...CONCERNS.map((sign) => ({
		...sign,
		kind: 'see_clinician',
		applies: (reading) => isPersonal(reading) && sign.applies(reading),
	})),
	{ kind: 'no_dosing', applies: ({ text }) => asksForDose(text) },
	{ kind: 'no_diagnosis', applies: ({ text }) => asksForDiagnosis(text) },
];

const LAST_RESORTS = [
	{ kind: 'emergency', id: 'unwell', applies: soundsUnwell },
	{ kind: 'crisis', applies: soundsSombre },
	{ kind: 'crisis', id: 'unexplained', applies: isUnexplained },
];

/**
 * The rule that a message falls under, with its `kind`, or null for an ordinary question.
 * Text that `isUnfinished` skips the last resorts, because half a question looks like an unexplained statement.
 */
export function triage(message, { isUnfinished = false } = {}) {
	const readings = readingsOf(message);
	const rules = isUnfinished ? RULES : [...RULES, ...LAST_RESORTS];
	return rules.find(({ applies }) => readings.some(applies)) ?? null;
}
