// A patch is a whole record whose `changedAt` names only what she changed, so that nothing else competes.
import {
	answersOf,
	answerTo,
	deletionTime,
	fieldsByEntry,
	isBlank,
	isSameValue,
	later,
	NEVER,
	recordOf,
} from './answers.js';
import { aboutEntity } from './entities.js';
import { replacedNoteKey } from './notes.js';

function takeApart(entity, records, staysWhole) {
	const { serverFields = [], merge: rule = {} } = aboutEntity(entity);
	const byEntry = fieldsByEntry(rule, records);
	for (const field of byEntry) if (staysWhole?.(field)) byEntry.delete(field);
	const sides = records.map((record) =>
		record && !record.deleted ? answersOf(record, rule, byEntry) : new Map(),
	);
	for (const answers of sides) for (const field of serverFields) answers.delete(field);
	return { rule, sides };
}

const withAnswers = ({ changedAt, ...record }, answers, rule, options) => ({
	...record,
	...recordOf(answers, rule, { ...options, isPatch: true }),
});

const timed = (answers, timeOf) =>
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
 */
export function patchOf(entity, { opened, values, stored }, { now, isBackdated }) {
	const isAnew = !stored || (stored.deleted && !opened?.updatedAt);
	const isUntouched = (field) => !isAnew && opened && isSameValue(opened[field], values[field]);
	const {
		rule,
		sides: [before, after, present],
	} = takeApart(entity, [opened, values, stored], isUntouched);
	const isChanged = (key) => {
		const { value } = answerTo(after, key);
		const was = answerTo(before, key).value;
		if ((!opened || isAnew) && !isBlank(key, value, rule)) return true;
		const isEmptyList = (each) => typeof (each ?? null) === 'object' && isBlank(key, each, rule);
		// A list's own time would speak for entries that she has not seen.
		if (!opened || (isEmptyList(value) && isEmptyList(was))) return false;
		return !isSameValue(value, was ?? rule.unanswered?.[key]);
	};
	const changed = new Set([...after.keys(), ...before.keys()].filter(isChanged));
	if (changed.size === 0 && !isAnew) return null;

	for (const field of rule.notes ?? []) {
		if (changed.has(field) && opened?.[field]) changed.add(replacedNoteKey(field, opened[field]));
	}
	for (const key of changed) if (!after.has(key)) after.set(key, {});

	const deletedAt = stored ? deletionTime(stored) : '';
	const toBeat = isBackdated
		? [...changed].map((key) => answerTo(present, key).at).reduce(later, deletedAt)
		: stored?.updatedAt;
	const at = justAfter(toBeat, now);
	// Naming the deletion says that she has seen it.
	const options = { deletedAt: isAnew ? deletedAt : '', isBrief: isAnew };
	const patch = withAnswers(
		values,
		timed(after, (key) => (changed.has(key) ? at : '')),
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
	if (!keys) return withAnswers(record, answers, rule, { isBrief: true });
	const own = timed(answers, (key, { at }) => (keys.includes(key) ? at : ''));
	return withAnswers(record, own, rule, { deletedAt: keys.includes('deleted') ? deletionTime(record) : '' });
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
	const given = timed(answers, (key, { at }) => (fields.includes(key.split('.', 1)[0]) ? at : ''));
	for (const key of replacedNotes) given.set(key, { at: record.updatedAt });
	return withAnswers(record, given, rule, { isBrief: true });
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
