// What a check-in's form opens with and what it saves. `opened` is the record that her changes are measured from.
import { deletionTime, isSameValue, NEVER } from '../sync/answers.js';
import { mergeRecords } from '../sync/mergeRecords.js';
import { patchOf } from '../sync/patches.js';
import { blankCheckIn, trackedOnSave } from './checkIns.js';
import { flagChange, flagOn } from './flags.js';

/** A check-in with `answerFor(flag)` as each flag's answer. A trigger that is not recorded has no entry. */
export function withFlags(checkIn, flags, answerFor) {
	const { triggers = {}, ...answered } = flags.reduce(
		(record, flag) => ({ ...record, ...flagChange(record, flag.id, answerFor(flag)) }),
		checkIn,
	);
	const recorded = Object.entries(triggers).filter(([, answer]) => answer !== null);
	return recorded.length > 0 || checkIn.triggers
		? { ...answered, triggers: Object.fromEntries(recorded) }
		: answered;
}

/** Whether a draft still has a check-in to belong to. An edit goes when its check-in is deleted, on any phone. */
export function isLiveDraft(draft, saved) {
	const editedVersion = draft?.opened?.updatedAt;
	return editedVersion ? Boolean(saved) && deletionTime(saved) < editedVersion : Boolean(draft);
}

/**
 * The `{ opened, values }` that a form starts from: her draft's changes, on top of whatever has been saved since.
 * A draft is the form's `{ opened, values }`. One from 1.0.0 is the changed values alone.
 */
export function resumeDraft(date, saved, draft) {
	const current = saved ?? blankCheckIn(date);
	if (!draft?.opened) return { opened: current, values: { ...current, ...draft } };
	const { opened, values } = draft;
	if (!saved || isSameValue(saved, opened)) return { opened, values };

	const changed = { ...values, updatedAt: NEVER, changedAt: undefined };
	const patch = patchOf('checkIns', { opened, values: changed, stored: saved }, { now: 0 });
	const merged = patch ? mergeRecords('checkIns', saved, patch).record : saved;
	// A note that arrived under her own was never shown to her, so saving must not count as replacing it.
	const hidesNote = merged.note !== saved.note;
	return { opened: hidesNote ? { ...saved, note: opened.note } : saved, values: merged };
}

function answersIn({ symptoms, moodTags, triggers, hasEditedHours, ...fields }) {
	const rated = symptoms.map(({ symptomId, severity }) => `${symptomId} ${severity}`);
	const answers = { ...fields, ...triggers, symptoms: rated.sort(), moodTags: [...moodTags].sort() };
	return Object.fromEntries(Object.entries(answers).filter(([, answer]) => answer || answer === 0));
}

/** Whether two states of the form say the same, as they do once a mis-tap has been taken back. */
export const haveSameAnswers = (one, other) => isSameValue(answersIn(one), answersIn(other));

// A detail that is written confirms its "no bleeding", which would then beat another phone's "yes".
function bleedingDetails(opened, { period, flow, bleedExpected }) {
	const shown = period ? { flow, bleedExpected } : { flow: null, bleedExpected: false };
	const isAsOpened = (field) => (shown[field] || null) === (opened[field] || null);
	return Object.fromEntries(
		Object.keys(shown).map((field) => [field, isAsOpened(field) ? opened[field] : shown[field]]),
	);
}

/**
 * The `{ opened, values }` to save. Only what the form shows counts: the symptoms of `offeredIds`, and the `flags`
 * that are `isOffered`. On a new day, an offered flag that she left is a "no" that loses to any answer of hers.
 */
export function checkInToSave({ opened, values, offeredIds, flags }) {
	const saved = opened.updatedAt ? opened : null;
	const start = saved ?? withFlags(opened, flags, ({ isOffered }) => (isOffered ? false : null));
	const isKept = ({ symptomId }) =>
		offeredIds.includes(symptomId) || start.symptoms.some((logged) => logged.symptomId === symptomId);
	const symptoms = values.symptoms.filter(isKept);
	const answerFor = ({ id, isOffered }) => (isOffered ? flagOn(values, id) : null) ?? flagOn(start, id);
	return {
		opened: start,
		values: {
			...withFlags(values, flags, answerFor),
			...bleedingDetails(start, values),
			symptoms,
			tracked: trackedOnSave({ symptoms }, saved, offeredIds),
			note: values.note?.trim() || null,
		},
	};
}

/** A check-in's symptoms with one of them at a severity, or without it for null. */
export function withSeverity(symptoms, symptomId, severity) {
	const isIt = (symptom) => symptom.symptomId === symptomId;
	if (severity === null) return symptoms.filter((symptom) => !isIt(symptom));
	return symptoms.some(isIt)
		? symptoms.map((symptom) => (isIt(symptom) ? { ...symptom, severity } : symptom))
		: [...symptoms, { symptomId, severity }];
}
