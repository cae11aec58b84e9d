import { answerTo, fieldOf, isBlank, isContainer, isEntryKey, later, NEVER, THE_REST } from './answers.js';

const DATE = /^\d{4}-\d\d-\d\d/;

// Entries that are named by a date, such as dose changes, go oldest first.
function containerOf(keys, answers) {
	const start = keys[0].indexOf('.') + 1;
	if (keys.every((key) => DATE.test(key.slice(start)))) keys.sort();
	return answers.get(keys[0]).inList
		? keys.map((key) => answers.get(key).value)
		: Object.fromEntries(keys.map((key) => [key.slice(start), answers.get(key).value]));
}

/** The values of some answers, as a record's fields. */
export function fieldsOf(answers) {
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

/** `changedAt`, without the times that `answersOf` can work out again. */
function timesOf(answers, rule, sharesTimes) {
	const parts = [];
	answers.forEach(({ value, at }, key) => {
		const field = fieldOf(key);
		const isEntry = isEntryKey(key, field);
		parts.push({
			key,
			at,
			listSetAt: isEntry ? answerTo(answers, field).at : '',
			isGiven: !isBlank(key, value, rule),
			isWholeList: !isEntry && isContainer(value),
		});
	});
	const restAt = sharesTimes
		? commonest(parts.filter(({ at, listSetAt, isGiven }) => isGiven && at > listSetAt).map(({ at }) => at))
		: '';

	const times = restAt ? { [THE_REST]: restAt } : {};
	for (const { key, at, listSetAt, isGiven, isWholeList } of parts) {
		const isAmongTheRest = isGiven && restAt;
		const impliedAt = isAmongTheRest ? later(listSetAt, restAt) : listSetAt;
		// Unnamed, a list among the rest would be taken for one that merges by entry.
		if (at !== impliedAt || (isAmongTheRest && isWholeList)) times[key] = at || NEVER;
	}
	return times;
}

/**
 * Puts answers together as a record's fields and times. `sharesTimes` lets `THE_REST` stand for the commonest time,
 * and lets `updatedAt` stand for all unless the record `isPatch`.
 */
export function recordOf(answers, rule, { deletedAt = '', sharesTimes, isPatch }) {
	let updatedAt = later(deletedAt, NEVER);
	for (const { at } of answers.values()) updatedAt = later(updatedAt, at);
	const fields = Object.assign(fieldsOf(answers), { updatedAt });

	const mayShare = sharesTimes && !rule.namesEveryTime;
	const isImplied = ([key, { at }]) => at === updatedAt && !key.includes('~') && fieldOf(key) in fields;
	if (mayShare && !isPatch && !deletedAt && [...answers].every(isImplied)) return fields;
	fields.changedAt = timesOf(answers, rule, mayShare);
	if (deletedAt) fields.changedAt.deleted = deletedAt;
	return fields;
}
