// An import leaves marks in the `changedAt` of each record that it writes, with the time of its own answers.
// An answer that still has that time is the import's. Any other is hers.
import { answersOf, fieldsByEntry, isBlank } from '../sync/answers.js';
import { aboutEntity } from '../sync/entities.js';
import { isAnswered } from '../sync/patches.js';
import { fieldsOf } from '../sync/recordOf.js';

const mark = (...parts) => ['import', ...parts].join('~').replaceAll('.', ':');

const ruleOf = (entity) => aboutEntity(entity).merge ?? {};

const answersIn = (entity, record) =>
	answersOf(record, ruleOf(entity), fieldsByEntry(ruleOf(entity), [record]));

/** The keys under which a record says no. */
export const keysSayingNo = ({ triggers = {}, deleted, ...fields }) => [
	...Object.keys(fields).filter((field) => fields[field] === false),
	...Object.keys(triggers)
		.filter((id) => triggers[id] === false)
		.map((id) => `triggers.${id}`),
];

/** The `marks` for `diary.edit`, as an import writes to an entity. */
export const marksOfImport =
	(entity, id) =>
	(keys, { opened, values }) => {
		// A flow moves its bleeding to its own time, so that time cannot say who gave the bleeding.
		const given = keys.filter((key) => ruleOf(entity).details?.[key]).map((key) => mark(id, 'gave', key));
		if (opened) {
			const wereNo = keysSayingNo(opened).filter((key) => keys.includes(key));
			return [mark(id), mark(id, 'filled'), ...given, ...wereNo.map((key) => mark(id, 'wasNo', key))];
		}
		// In a new record, a no would otherwise pass for a default.
		const noes = entity === 'checkIns' ? keysSayingNo(values) : [];
		const isSaid = (key) => !values.changedAt || (key in values.changedAt && isAnswered(entity, values, key));
		return [mark(id), ...given, ...noes.filter(isSaid)];
	};

export const marksOfUndo = (id) => () => [mark(id, 'undone')];

/** Whether the last change under a key was the undoing of an import, which is no answer of hers. */
export const wasUndone = ({ changedAt = {} }, key) =>
	Object.keys(changedAt).some((name) => name.endsWith('~undone') && changedAt[name] === changedAt[key]);

/** The import among `ids` that gave each answer, by key. */
function giversOf(answers, rule, ids, markTimes) {
	const givers = new Map();
	for (const [key, { value, at }] of answers) {
		const giver = ids.find((id) => answers.get(mark(id)).at === at);
		if (giver && (value ?? null) !== null) givers.set(key, giver);
	}
	for (const [field, details] of Object.entries(rule.details ?? {})) {
		const { value, at } = answers.get(field) ?? {};
		if (isBlank(field, value, rule)) continue;
		const giver = markTimes.has(at) && ids.findLast((id) => answers.has(mark(id, 'gave', field)));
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

	const rule = ruleOf(entity);
	const marks = Object.keys(times).filter((key) => key.startsWith(mark('')));
	const markTimes = new Set(marks.map((key) => times[key]));
	const isOnlyImported = markTimes.has(record.updatedAt) && ids.some((id) => !times[mark(id, 'filled')]);
	const deletion = isOnlyImported ? { id: record.id, date: record.date, deleted: true } : null;
	if (!rule.outlivesDeletion && ids.some((id) => !times[mark(id, 'filled')])) return deletion;

	const answers = answersIn(entity, record);
	const givers = giversOf(answers, rule, ids, markTimes);
	for (const [key, id] of givers) {
		if (times[mark(id, 'wasNo', key)]) answers.set(key, { ...answers.get(key), value: false });
		else answers.delete(key);
	}
	const saysNothing = [...answers].every(([key, { value }]) => value !== false && isBlank(key, value, rule));
	if (saysNothing && deletion) return deletion;
	return givers.size > 0 ? { id: record.id, date: record.date, ...fieldsOf(answers) } : null;
}
