// A record as a Map of answers, each `{ value, at }`. The keys are those of `changedAt`:
// `mood` for a field, `symptoms.headache` for an entry, and `note~n123` for a note that she replaced.
// An empty `at` marks a default that she left.

/** In `changedAt`, the time of every answer that is not blank and is not named. */
export const THE_REST = '*';

export const NEVER = new Date(0).toISOString();

const ENVELOPE = new Set(['id', 'date', 'updatedAt', 'changedAt', 'deleted']);
const DATE = /^\d{4}-\d\d-\d\d/;

const isContainer = (value) => typeof value === 'object' && value !== null;

export const later = (a, b) => (a > b ? a : b);

export const isSameValue = (a, b) => a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const fieldOf = (key) => key.split(/[.~]/, 1)[0];

const isEntryKey = (key, field) => key[field.length] === '.';

export const isBlank = (key, value, rule) =>
	(!value && value !== 0) ||
	value === rule.unanswered?.[key] ||
	(isContainer(value) && Object.keys(value).length === 0);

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
	if (answers.has(key)) return answers.get(key);
	const field = fieldOf(key);
	return { at: (isEntryKey(key, field) && answers.get(field)?.at) || '' };
}

/** Takes a live record apart. Without `changedAt`, all that it holds dates from `updatedAt`. */
export function answersOf(record, rule, byEntry) {
	const named = new Map(Object.entries(record.changedAt ?? {}));
	function timeOf(key, value) {
		const at = record.changedAt
			? (named.get(key) ?? (isBlank(key, value, rule) ? '' : named.get(THE_REST)))
			: record.updatedAt;
		return at > NEVER ? at : '';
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

function fieldsOf(answers) {
	const fields = new Map();
	const entriesByField = new Map();
	for (const [key, answer] of answers) {
		if (answer.value === undefined) continue;
		const field = fieldOf(key);
		if (key === field) fields.set(field, answer.value);
		else if (entriesByField.has(field)) entriesByField.get(field).push([key.slice(field.length + 1), answer]);
		else entriesByField.set(field, [[key.slice(field.length + 1), answer]]);
	}
	for (const [field, entries] of entriesByField) {
		if (entries.every(([name]) => DATE.test(name))) entries.sort(([a], [b]) => (a > b) - (a < b));
		const pairs = entries.map(([name, { value }]) => [name, value]);
		fields.set(field, entries[0][1].inList ? pairs.map(([, value]) => value) : Object.fromEntries(pairs));
	}
	return Object.fromEntries(fields);
}

function commonest(times) {
	const counts = new Map();
	for (const at of times) counts.set(at, (counts.get(at) ?? 0) + 1);
	return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}

function timesOf(answers, rule, isBrief) {
	const parts = [...answers].map(([key, { value, at }]) => {
		const field = fieldOf(key);
		const isEntry = isEntryKey(key, field);
		const setAt = isEntry ? answerTo(answers, field).at : '';
		return {
			key,
			at,
			setAt,
			isGiven: !isBlank(key, value, rule),
			isWholeList: !isEntry && isContainer(value),
		};
	});
	const restAt = isBrief
		? commonest(parts.filter(({ at, setAt, isGiven }) => isGiven && at > setAt).map(({ at }) => at))
		: '';
	const named = parts.filter(({ at, setAt, isGiven, isWholeList }) =>
		isGiven && restAt ? isWholeList || at !== later(setAt, restAt) : at !== setAt,
	);
	return Object.fromEntries([
		...(restAt ? [[THE_REST, restAt]] : []),
		...named.map(({ key, at }) => [key, at || NEVER]),
	]);
}

/**
 * Puts answers together as a record's fields and times. `isBrief` lets one time stand for many,
 * and lets `updatedAt` stand for all unless the record `isPatch`.
 */
export function recordOf(answers, rule, { deletedAt = '', isBrief, isPatch }) {
	let updatedAt = later(deletedAt, NEVER);
	for (const { at } of answers.values()) updatedAt = later(updatedAt, at);
	const fields = { ...fieldsOf(answers), updatedAt };

	const mayBeBrief = isBrief && !rule.namesEveryTime;
	const isImplied = ([key, { at }]) => at === updatedAt && !key.includes('~') && fieldOf(key) in fields;
	if (mayBeBrief && !isPatch && !deletedAt && [...answers].every(isImplied)) return fields;
	return {
		...fields,
		changedAt: { ...timesOf(answers, rule, mayBeBrief), ...(deletedAt && { deleted: deletedAt }) },
	};
}
