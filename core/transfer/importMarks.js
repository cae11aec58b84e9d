// An import leaves marks in the `changedAt` of each record that it writes, with the time of its own answers.
// An answer that still has that time is the import's. Any other is hers.
// A later file that holds the same answer marks it as shared, and it then stays until both imports are undone.
import { answersOf, fieldsByEntry, isBlank, isSameValue } from '../sync/answers.js';
import { mergeRuleOf } from '../sync/entities.js';
import { isAnswered } from '../sync/patches.js';
import { fieldsOf } from '../sync/recordOf.js';

const mark = (...parts) => ['import', ...parts].join('~').replaceAll('.', ':');

const answersIn = (entity, record) =>
	answersOf(record, mergeRuleOf(entity), fieldsByEntry(mergeRuleOf(entity), [record]));

/** The keys under which a record says no. */
export const keysSayingNo = ({ triggers = {}, deleted, ...fields }) => [
	...Object.keys(fields).filter((field) => fields[field] === false),
	...Object.keys(triggers)
		.filter((id) => triggers[id] === false)
		.map((id) => `triggers.${id}`),
];

/** The ids of the imports that have written to a record. */
export const importsIn = ({ changedAt = {} }) =>
	Object.keys(changedAt).flatMap((key) => /^import~([^~]+)$/.exec(key)?.[1] ?? []);

/** The marks for what earlier imports gave a record that `found` holds too: one for each answer, or one for all. */
function marksOfSharing(entity, id, stored, found) {
	const earlier = importsIn(stored).filter((other) => other !== id);
	if (!found || earlier.length === 0) return [];
	if (!mergeRuleOf(entity).outlivesDeletion) return earlier.map((giver) => mark(id, 'shares', giver));

	const [held, offered] = [stored, found].map((record) => answersIn(entity, record));
	// Kept without its severity, a tracked symptom would read as one that she did not have.
	const isShared = (key) =>
		[key, key.replace(/^tracked\./, 'symptoms.')].every((each) =>
			isSameValue(held.get(each)?.value, offered.get(each)?.value),
		);
	const givers = giversOf(entity, stored, held, earlier);
	return [...new Set(givers.values())].flatMap((giver) => {
		const keys = [...givers.keys()].filter((key) => givers.get(key) === giver);
		if (keys.every(isShared)) return mark(id, 'shares', giver);
		return keys.filter(isShared).map((key) => mark(id, 'shares', giver, key));
	});
}

/** The `marks` for `diary.edit`, as an import writes to an entity. `repeats` has the plan's, by id. */
export const marksOfImport =
	(entity, id, repeats) =>
	(keys, { opened, values }) => {
		const shared = opened ? marksOfSharing(entity, id, opened, repeats?.get(opened.id)) : [];
		if (opened && keys.length === 0) return shared;
		// A flow moves its bleeding to its own time, so that time cannot say who gave the bleeding.
		const given = keys
			.filter((key) => mergeRuleOf(entity).details?.[key])
			.map((key) => mark(id, 'gave', key));
		if (opened) {
			const wereNo = keysSayingNo(opened).filter((key) => keys.includes(key));
			const noMarks = wereNo.map((key) => mark(id, 'wasNo', key));
			return [mark(id), mark(id, 'filled'), ...given, ...noMarks, ...shared];
		}
		// In a new record, a no would otherwise pass for a default.
		const noes = entity === 'checkIns' ? keysSayingNo(values) : [];
		const isSaid = (key) => !values.changedAt || (key in values.changedAt && isAnswered(entity, values, key));
		return [mark(id), ...given, ...noes.filter(isSaid)];
	};

export const marksOfUndo = (id) => (keys) => (keys.length > 0 ? [mark(id, 'undone')] : []);

/** Whether the last change under a key was the undoing of an import, which is no answer of hers. */
export const wasUndone = ({ changedAt = {} }, key) =>
	Object.keys(changedAt).some((name) => name.endsWith('~undone') && changedAt[name] === changedAt[key]);

const marksIn = ({ changedAt }) => Object.keys(changedAt).filter((key) => key.startsWith(mark('')));

const isMarkTime = (record, at) => marksIn(record).some((key) => record.changedAt[key] === at);

/** The import among `ids` that gave each of a record's answers, by key. */
function giversOf(entity, record, answers, ids) {
	const rule = mergeRuleOf(entity);
	const givers = new Map();
	for (const [key, { value, at }] of answers) {
		const giver = ids.find((id) => answers.get(mark(id)).at === at);
		if (giver && (value ?? null) !== null) givers.set(key, giver);
	}
	for (const [field, details] of Object.entries(rule.details ?? {})) {
		const { value, at } = answers.get(field) ?? {};
		if (isBlank(field, value, rule)) continue;
		// Once an import is undone, another can give the same field again.
		const gaveAt = (id) => Date.parse(record.changedAt[mark(id, 'gave', field)]);
		const [last] = importsIn(record)
			.filter(gaveAt)
			.sort((a, b) => gaveAt(b) - gaveAt(a));
		const giver = isMarkTime(record, at) && ids.includes(last) && last;
		const isConfirmed = details.some(
			(key) => !givers.has(key) && !isBlank(key, answers.get(key)?.value, rule),
		);
		if (giver && !isConfirmed) givers.set(field, giver);
		else givers.delete(field);
	}
	return givers;
}

/**
 * A live record without what some imports gave it: a deletion when nothing else is in it, and null when it stays.
 * A check-in loses their answers one by one. Any other record that they made is hers once she has changed it.
 */
export function withoutImports(entity, record, importIds) {
	const times = record.changedAt ?? {};
	const ids = importIds.filter((id) => times[mark(id)]);
	if (ids.length === 0) return null;

	const rule = mergeRuleOf(entity);
	const others = [...new Set(marksIn(record).map((key) => key.split('~')[1]))].filter(
		(id) => !importIds.includes(id),
	);
	const isShared = (...what) => others.some((other) => times[mark(other, 'shares', ...what)]);
	const isOnlyImported = isMarkTime(record, record.updatedAt) && ids.some((id) => !times[mark(id, 'filled')]);
	const deletion = isOnlyImported ? { id: record.id, date: record.date, deleted: true } : null;
	if (!rule.outlivesDeletion && ids.some((id) => !times[mark(id, 'filled')]))
		return ids.some((id) => isShared(id)) ? null : deletion;

	const answers = answersIn(entity, record);
	const givers = giversOf(entity, record, answers, ids);
	for (const [key, id] of givers) {
		if (rule.outlivesDeletion && (isShared(id) || isShared(id, key))) givers.delete(key);
		else if (times[mark(id, 'wasNo', key)]) answers.set(key, { ...answers.get(key), value: false });
		else answers.delete(key);
	}
	const saysNothing = [...answers].every(([key, { value }]) => value !== false && isBlank(key, value, rule));
	if (saysNothing && deletion) return deletion;
	return givers.size > 0 ? { id: record.id, date: record.date, ...fieldsOf(answers) } : null;
}
