// A patch is a whole record whose `changedAt` names only what she changed, so that nothing else competes.
import {
	answersOf,
	answerTo,
	deletionTime,
	fieldOf,
	fieldsByEntry,
	isBlank,
	isContainer,
	isSameValue,
	later,
	NEVER,
} from './answers.js';
import { aboutEntity, mergeRuleOf } from './entities.js';
import { replacedNoteKey } from './notes.js';
import { fieldsOf, recordOf } from './recordOf.js';

/** The answers of each record, as `sides`. A list that `staysWhole` is one answer, which is quicker. */
export function takeApart(entity, records, staysWhole) {
	const { serverFields = [] } = aboutEntity(entity);
	const rule = mergeRuleOf(entity);
	const byEntry = fieldsByEntry(rule, records);
	for (const field of byEntry) if (staysWhole?.(field)) byEntry.delete(field);
	const sides = records.map((record) =>
		record && !record.deleted ? answersOf(record, rule, byEntry) : new Map(),
	);
	for (const answers of sides) for (const field of serverFields) answers.delete(field);
	return { rule, sides };
}

const asPatch = ({ changedAt, ...record }, answers, rule, options) => ({
	...record,
	...recordOf(answers, rule, { ...options, isPatch: true }),
});

const retimed = (answers, timeOf) =>
	new Map([...answers].map(([key, answer]) => [key, { ...answer, at: timeOf(key, answer) }]));

const justAfter = (instant, now) => new Date(Math.max(now, Date.parse(instant || NEVER) + 1)).toISOString();

/** The tombstone for a record. It beats what it deletes, even on a slow clock. */
export const deletionOf = ({ id, date }, stored, now) => ({
	id,
	...(date && { date }),
	updatedAt: justAfter(stored?.updatedAt, now),
	deleted: true,
});

/**
 * The patch for what she changed between `opened` and `values`, or null when that is nothing.
 * Without `opened` the record is new, and each answer that is not blank is hers.
 * Its time is `now`, or later if it would not beat `stored`. A backdated one need only beat the answers that it replaces.
 * `marksFor(keys)` names more keys to carry that time, which no earlier answer then shares.
 */
export function patchOf(entity, { opened, values, stored }, { now, isBackdated, marksFor }) {
	const isNew = !stored || (stored.deleted && !opened?.updatedAt);
	const isUntouched = (field) => !isNew && opened && isSameValue(opened[field], values[field]);
	const {
		rule,
		sides: [before, after, present],
	} = takeApart(entity, [opened, values, stored], isUntouched);
	const isEmptyList = (key, value) => typeof (value ?? null) === 'object' && isBlank(key, value, rule);
	const isChanged = (key) => {
		const { value } = answerTo(after, key);
		const was = answerTo(before, key).value;
		if ((!opened || isNew) && !isBlank(key, value, rule)) return true;
		// A list's own time would speak for entries that she has not seen.
		if (!opened || (isEmptyList(key, value) && isEmptyList(key, was))) return false;
		return !isSameValue(value, was ?? rule.unanswered?.[key]);
	};
	const changed = new Set([...after.keys(), ...before.keys()].filter(isChanged));
	for (const field of rule.notes ?? []) {
		if (changed.has(field) && opened?.[field]) changed.add(replacedNoteKey(field, opened[field]));
	}
	for (const key of marksFor?.([...changed]) ?? []) changed.add(key);
	if (changed.size === 0 && !isNew) return null;

	for (const key of changed) if (!after.has(key)) after.set(key, {});

	const deletedAt = stored ? deletionTime(stored) : '';
	const toBeat = isBackdated
		? [...changed].map((key) => answerTo(present, key).at).reduce(later, deletedAt)
		: stored?.updatedAt;
	let at = justAfter(toBeat, now);
	const takenTimes = marksFor ? [...present.values()].map((answer) => answer.at) : [];
	while (takenTimes.includes(at)) at = justAfter(at, now);
	// Naming the deletion says that she has seen it.
	const options = { deletedAt: isNew ? deletedAt : '', sharesTimes: isNew };
	const patch = asPatch(
		values,
		retimed(after, (key) => (changed.has(key) ? at : '')),
		rule,
		options,
	);
	return { ...patch, updatedAt: at };
}

/** The keys of a record's answers that have a time, with "deleted" if it names a deletion. */
export function timedKeys(entity, record) {
	const {
		sides: [answers],
	} = takeApart(entity, [record]);
	const keys = [...answers].filter(([, { at }]) => at).map(([key]) => key);
	return deletionTime(record) ? [...keys, 'deleted'] : keys;
}

/** A record as the patch of some of its answers. Without `keys`, all of it competes. */
export function onlyKeys(entity, record, keys) {
	if ((!keys && record.changedAt) || record.deleted) return record;
	const {
		rule,
		sides: [answers],
	} = takeApart(entity, [record]);
	if (!keys) return asPatch(record, answers, rule, { sharesTimes: true });
	const own = retimed(answers, (key, { at }) => (keys.includes(key) ? at : ''));
	return asPatch(record, own, rule, { deletedAt: keys.includes('deleted') ? deletionTime(record) : '' });
}

/**
 * A record that came without `changedAt`, as the patch of the `fields` that its sender gave.
 * `replacedNotes` are the keys of notes that the sender saw and replaced.
 */
export function wholePatch(entity, record, { fields, replacedNotes = [] }) {
	if (replacedNotes.length === 0 && Object.keys(record).every((field) => fields.includes(field)))
		return record;
	const {
		rule,
		sides: [answers],
	} = takeApart(entity, [record]);
	const given = retimed(answers, (key, { at }) => (fields.includes(fieldOf(key)) ? at : ''));
	for (const key of replacedNotes) given.set(key, { at: record.updatedAt });
	return asPatch(record, given, rule, { sharesTimes: true });
}

/** A whole record whose entries have regained what its sender left out, such as a dose change's `reason`. */
export function withStoredDetails(entity, record, stored) {
	const {
		sides: [sent, held],
	} = takeApart(entity, [record, stored], (field) => isSameValue(record[field], stored[field]));
	for (const [key, answer] of sent) {
		const { value } = answerTo(held, key);
		if (answer.inList && [answer.value, value].every((entry) => isContainer(entry) && !Array.isArray(entry)))
			sent.set(key, { ...answer, value: { ...value, ...answer.value } });
	}
	return { ...record, ...fieldsOf(sent) };
}

/** Whether she gave an answer under a key of `changedAt`, such as "alcohol", as opposed to leaving a default. */
export function isAnswered(entity, record, key) {
	const {
		rule,
		sides: [answers],
	} = takeApart(entity, [record]);
	const { value, at } = answerTo(answers, key);
	return !isBlank(key, value, rule) || Boolean(at);
}
