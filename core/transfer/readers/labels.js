import { FLAGS } from '../../diary/vocabulary.js';
import { LIMITS } from '../../limits.js';
import { capitalised } from '../../words.js';
import { plainWords } from '../plainWords.js';
import { moodTagIn } from '../sheets/cells.js';
import { fieldNamed } from '../sheets/headings.js';
import { usualSymptomName } from '../symptomNames.js';

export const NOT_TRACKED = 'Evenkeel does not track this.';
export const UNREADABLE = 'The entry is not in the form that this app writes.';

/** "breast_tenderness" or "TenderBreasts" as a name that she would write. */
export const nameOfCode = (code) => capitalised(plainWords(code.replace(/([a-z])([A-Z])/g, '$1 $2')));

/** The flag that a label such as "☕ Coffee" names, or undefined. */
export function flagNamed(label) {
	const field = fieldNamed(label);
	return field in FLAGS ? field : undefined;
}

/** Records a tag as the mood tag, flag or known symptom that it names. Any other tag could mean anything. */
export function recordLabel(draft, date, label) {
	if (moodTagIn(label)) draft.tagMood(date, moodTagIn(label));
	else if (flagNamed(label)) draft.set(date, flagNamed(label), true);
	else if (usualSymptomName(label)) draft.tickSymptom(date, label);
	else draft.skip(`${date}, ${label}`, NOT_TRACKED);
}

/** `hours` is undefined when the file's value was no length of sleep. */
export function recordSleep(draft, date, hours) {
	if (hours === undefined) draft.skip(date, `Sleep must be 0 to ${LIMITS.sleepHours} hours.`);
	else draft.set(date, 'sleepHours', hours);
}

export const splitLabels = (text) =>
	text
		.split('|')
		.map((label) => label.trim())
		.filter(Boolean);
