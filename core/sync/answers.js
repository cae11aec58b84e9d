// A record as a Map of answers, each `{ value, at }`. The keys are those of `changedAt`:
// `mood` for a field, `symptoms.headache` for an entry, and `note~n123` for a note that she replaced.
// An empty `at` marks a default that she left.

/** In `changedAt`, the time of every answer that is not blank and is not named. */
export const THE_REST = '*';

export const NEVER = new Date(0).toISOString();

const ENVELOPE = new Set(['id', 'date', 'updatedAt', 'changedAt', 'deleted']);
const DATE = /^\d{4}-\d\d-\d\d/;

const isContainer = (value) => typeof value === 'object' && value !== null;

export const later = (a, b) => (a !== b && a > b ? a : b);

export const isSameValue = (a, b) => a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export function fieldOf(key) {
	const dot = key.indexOf('.');
	const field = dot < 0 ? key : key.slice(0, dot);
	const tilde = field.indexOf('~');
	return tilde < 0 ? field : field.slice(0, tilde);
}

const isEntryKey = (key, field) => key[field.length] === '.';

// Comparing values first spares looking up each entry's key, which is the slow part.
function isUnanswered(key, value, { unanswered }) {
	for (const field in unanswered) if (value === unanswered[field] && key === field) return true;
	return false;
}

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

const ifEver = (at) => (at > NEVER ? at : '');

/** Takes a live record apart. Without `changedAt`, all that it holds dates from `updatedAt`. */
export function answersOf(record, rule, byEntry) {
	const named = new Map(Object.entries(record.changedAt ?? {}).map(([key, at]) => [key, ifEver(at)]));
	const restAt = ifEver(record.changedAt ? record.changedAt[THE_REST] : record.updatedAt);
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

function containerOf(keys, answers) {
	const start = keys[0].indexOf('.') + 1;
	if (keys.every((key) => DATE.test(key.slice(start)))) keys.sort();
	return answers.get(keys[0]).inList
		? keys.map((key) => answers.get(key).value)
		: Object.fromEntries(keys.map((key) => [key.slice(start), answers.get(key).value]));
}

function fieldsOf(answers) {
	const fields = {};
	const entryKeys = new Map();
	answers.forEach(({ value }, key) => {
		if (value === undefined) return;
		const field = fieldOf(key);
		if (key === field) fields[field] = value;
		else if (entryKeys.has(field)) entryKeys.get(field).push(key);
		else entryKeys.set(field, [key]);
	});
	for (const [field, keys] of entryKeys) fields[field] = containerOf(keys, answers);
	return fields;
}

function commonest(times) {
	const counts = new Map();
	for (const at of times) counts.set(at, (counts.get(at) ?? 0) + 1);
	return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}

function timesOf(answers, rule, isBrief) {
	const parts = [];
	answers.forEach(({ value, at }, key) => {
		const field = fieldOf(key);
		const isEntry = isEntryKey(key, field);
		const setAt = isEntry ? answerTo(answers, field).at : '';
		parts.push({
			key,
			at,
			setAt,
			isGiven: !isBlank(key, value, rule),
			isWholeList: !isEntry && isContainer(value),
		});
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
	const fields = Object.assign(fieldsOf(answers), { updatedAt });

	const mayBeBrief = isBrief && !rule.namesEveryTime;
	const isImplied = ([key, { at }]) => at === updatedAt && !key.includes('~') && fieldOf(key) in fields;
	if (mayBeBrief && !isPatch && !deletedAt && [...answers].every(isImplied)) return fields;
	fields.changedAt = timesOf(answers, rule, mayBeBrief);
	if (deletedAt) fields.changedAt.deleted = deletedAt;
	return fields;
}
