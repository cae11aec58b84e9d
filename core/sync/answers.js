// To be merged, a record is taken apart into a Map of answers, each `{ value, at }`, under the keys of `changedAt`:
//
//   mood                 a field
//   symptoms             a list that merges by entry. Its value is empty, and `at` is when it was last set as a whole.
//   symptoms.headaches   an entry of it, with no value once removed. `inList` tells an array's from an object's.
//   note~n123            a note that she replaced, by its fingerprint. It has no value.
//
// An empty `at` marks a default that she left, and loses to any time. recordOf.js puts the answers together again.
// A `rule` is an entity's `merge` in entities.js.

/** In `changedAt`, the time of every answer that is not blank and is not named. */
export const THE_REST = '*';

/** How an empty `at` is written in a record, where every time must be a valid one. */
export const NEVER = new Date(0).toISOString();

/** The fields that file and date a record. They are no answers. */
export const ENVELOPE = new Set(['id', 'date', 'updatedAt', 'changedAt', 'deleted']);

export const isContainer = (value) => typeof value === 'object' && value !== null;

export const later = (a, b) => (a !== b && a > b ? a : b);

/** Absent and null count as the same. */
export const isSameValue = (a, b) =>
	(a ?? null) === (b ?? null) ||
	(isContainer(a) && isContainer(b) && JSON.stringify(a) === JSON.stringify(b));

/** Whether a record has every value of another version, `updatedAt` too, whatever the times of its answers. */
export const holdsValuesOf = (record, { changedAt, noteEdits, ...version }) =>
	Object.keys(version).every((field) => isSameValue(version[field], record[field]));

export function fieldOf(key) {
	const dot = key.indexOf('.');
	const field = dot < 0 ? key : key.slice(0, dot);
	const tilde = field.indexOf('~');
	return tilde < 0 ? field : field.slice(0, tilde);
}

export const isEntryKey = (key, field) => key[field.length] === '.';

// Comparing values first spares looking up each entry's key, which is the slow part.
function isUnanswered(key, value, { unanswered }) {
	for (const field in unanswered) if (value === unanswered[field] && key === field) return true;
	return false;
}

/** Whether a value is one that a form starts with: null, false, empty, or the rule's `unanswered`. */
export const isBlank = (key, value, rule) =>
	(!value && value !== 0) ||
	isUnanswered(key, value, rule) ||
	(isContainer(value) && (Array.isArray(value) ? value : Object.keys(value)).length === 0);

/** When the record was last deleted, which a record that was made anew remembers. */
export const deletionTime = (record) =>
	record.deleted ? record.updatedAt : (record.changedAt?.deleted ?? '');

/**
 * The fields of some records that merge by entry. A later version's field shows it in `changedAt`,
 * where a list that merges as a whole is always named.
 */
export function fieldsByEntry(rule, records) {
	const fields = new Set(Object.keys(rule.byEntry ?? {}));
	for (const record of records.filter((each) => each?.changedAt)) {
		for (const key of Object.keys(record.changedAt)) if (key.includes('.')) fields.add(fieldOf(key));
		if (!record.changedAt[THE_REST]) continue;
		for (const [field, value] of Object.entries(record)) {
			if (
				isContainer(value) &&
				!ENVELOPE.has(field) &&
				!record.changedAt[field] &&
				!isBlank(field, value, rule)
			)
				fields.add(field);
		}
	}
	return fields;
}

// Without a stated property, an entry is named by its first value. Repeats are numbered, so that none is lost.
function entriesOf(container, property) {
	if (!Array.isArray(container)) return Object.entries(container);
	const entries = new Map();
	for (const entry of container) {
		const name = String(isContainer(entry) ? (entry[property] ?? Object.values(entry)[0]) : entry);
		let unique = name;
		for (let repeat = 2; entries.has(unique); repeat += 1) unique = `${name}#${repeat}`;
		entries.set(unique, entry);
	}
	return entries;
}

/** An answer, or its absence. An entry that is missing from a list was left out when the whole list was last set. */
export function answerTo(answers, key) {
	const answer = answers.get(key);
	if (answer) return answer;
	const field = fieldOf(key);
	return { at: (isEntryKey(key, field) && answers.get(field)?.at) || '' };
}

const unlessNever = (at) => (at > NEVER ? at : '');

/** Takes a live record apart. Without `changedAt`, all that it holds dates from `updatedAt`. */
export function answersOf(record, rule, byEntry) {
	const named = new Map(Object.entries(record.changedAt ?? {}).map(([key, at]) => [key, unlessNever(at)]));
	const restAt = unlessNever(record.changedAt ? record.changedAt[THE_REST] : record.updatedAt);
	function timeOf(key, value) {
		return named.get(key) ?? (record.changedAt && isBlank(key, value, rule) ? '' : restAt);
	}

	const answers = new Map();
	for (const [field, value] of Object.entries(record)) {
		if (ENVELOPE.has(field) || value === undefined) continue;
		if (!byEntry.has(field) || !isContainer(value)) {
			answers.set(field, { value, at: timeOf(field, value) });
			continue;
		}
		const inList = Array.isArray(value);
		const setAt = timeOf(field);
		answers.set(field, { value: inList ? [] : {}, at: setAt });
		for (const [name, entry] of entriesOf(value, rule.byEntry?.[field])) {
			const key = `${field}.${name}`;
			answers.set(key, { value: entry, at: later(setAt, timeOf(key, entry)), inList });
		}
	}
	for (const key of named.keys()) {
		if (key !== THE_REST && !ENVELOPE.has(key) && !answers.has(key))
			answers.set(key, { at: later(timeOf(key), answerTo(answers, key).at) });
	}
	return answers;
}
