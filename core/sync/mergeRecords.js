import { defaultsOf } from '../schemas/parseRecord.js';
import {
	answersOf,
	answerTo,
	deletionTime,
	fieldOf,
	fieldsByEntry,
	isBlank,
	isSameValue,
	later,
	THE_REST,
} from './answers.js';
import { aboutEntity, mergeRuleOf } from './entities.js';
import { isReplacedNoteKey, replacedNoteKey, savedNoteOf } from './notes.js';
import { recordOf } from './recordOf.js';

const REMEMBERED_NOTES = 50;

const textOf = ({ value }) => JSON.stringify(value) ?? '';

// A tie goes to the greater text, so that the order of arrival decides nothing.
function laterAnswer(held, incoming) {
	if (held.at !== incoming.at) return incoming.at > held.at ? incoming : held;
	if (held.at) return textOf(incoming) > textOf(held) ? incoming : held;
	// Neither was answered, but a "no" that she saw and left says more than "not recorded".
	return incoming.value === false && (held.value ?? null) === null ? incoming : held;
}

/** A detail answers its field again: choosing a flow says that she bled. */
function withConfirmedFields(answers, rule) {
	for (const [field, details] of Object.entries(rule.details ?? {})) {
		const answer = answerTo(answers, field);
		const at = details.map((detail) => answerTo(answers, detail).at).reduce(later, answer.at);
		if (at > answer.at && !isBlank(field, answer.value, rule)) answers.set(field, { ...answer, at });
	}
	return answers;
}

/** Whether a version that has not heard of a deletion stands all the same. */
function outlivesDeletion(answers, deletedAt, rule) {
	const given = [...answers]
		.filter(([key, { value }]) => !isBlank(key, value, rule))
		.map(([, answer]) => answer);
	const isNewer = ({ at }) => at >= deletedAt;
	const isMadeAnew = given.every(isNewer) && [...answers.values()].some(isNewer);
	return isMadeAnew || (Boolean(rule.outlivesDeletion) && given.some(isNewer));
}

/** The answers given since a deletion, and the blank defaults. */
const leftByDeletion = (answers, deletedAt, rule) =>
	deletedAt
		? new Map(
				[...answers].filter(([key, { value, at }]) => (at ? at >= deletedAt : isBlank(key, value, rule))),
			)
		: answers;

/** Where the two sides disagree on a field, what depends on it comes from the side that won. */
function keepTogether(merged, sides, rule) {
	for (const [field, dependants] of Object.entries({ ...rule.details, ...rule.follows })) {
		const answers = sides.map((side) => answerTo(side, field));
		const lead = answerTo(merged, field);
		if (!lead.at || isSameValue(answers[0].value, answers[1].value)) continue;
		const winner = sides[isSameValue(lead.value, answers[0].value) ? 0 : 1];
		const isCleared = rule.details?.[field] && isBlank(field, lead.value, rule);
		for (const key of dependants) {
			const { value } = answerTo(winner, key);
			const wanted = isCleared && !isBlank(key, value, rule) ? undefined : value;
			const present = answerTo(merged, key);
			if (present.at <= lead.at && !isSameValue(present.value, wanted))
				merged.set(key, { value: wanted, at: lead.at });
		}
	}
}

/** Her words that lost, unless she replaced them herself or the winner holds them too. */
function lostNotes(merged, sides, rule, { id, date }) {
	return (rule.notes ?? []).flatMap((field) =>
		sides
			.map((side) => answerTo(side, field))
			.filter(({ value }) => value && !answerTo(merged, field).value?.includes(value))
			.filter(({ value, at }) => at > answerTo(merged, replacedNoteKey(field, value)).at)
			.map(({ value: text, at }) => ({
				...savedNoteOf(text, { date: date ?? at.slice(0, 10), answerId: rule.isAnswer && id }),
				updatedAt: at,
				deleted: false,
			})),
	);
}

// The first stays, because it may be the one that the server still holds.
function forgetOldNotes(merged) {
	const replaced = [...merged.keys()]
		.filter((key) => isReplacedNoteKey(key) && merged.has(fieldOf(key)))
		.sort((a, b) => Date.parse(merged.get(a).at) - Date.parse(merged.get(b).at));
	for (const key of replaced.slice(1, -REMEMBERED_NOTES)) merged.delete(key);
}

/** The later answer to each question. The `first` side gives a list its order. */
function laterAnswers(mine, theirs, first) {
	const merged = new Map();
	for (const side of first === mine ? [mine, theirs] : [theirs, mine]) {
		for (const key of side.keys())
			if (!merged.has(key)) merged.set(key, laterAnswer(answerTo(mine, key), answerTo(theirs, key)));
	}
	return merged;
}

function addsNothing(merged, mine) {
	for (const [key, { value, at }] of merged) {
		const held = answerTo(mine, key);
		if (at !== held.at || !isSameValue(value, held.value)) return false;
	}
	return true;
}

function fillInDefaults(merged, entity) {
	for (const [field, value] of defaultsOf(entity)) {
		const answer = answerTo(merged, field);
		if (answer.value === undefined) merged.set(field, { ...answer, value });
	}
}

/**
 * Merges two versions of a record, answer by answer. Phone and server both use it, for every entity.
 * docs/sync.md has a worked example.
 * @returns {{ record: object, savedNotes: object[] }} `record` is `held` itself when `incoming` adds nothing
 */
export function mergeRecords(entity, held, incoming) {
	const { hers, serverFields = [] } = aboutEntity(entity);
	const rule = mergeRuleOf(entity);
	const only = (record) => ({ record, savedNotes: [] });
	if (!held) return only(incoming);
	if (!hers) return only(held.updatedAt > incoming.updatedAt ? held : incoming);

	const live = [held, incoming].filter(({ deleted }) => !deleted);
	const byEntry = fieldsByEntry(rule, live);
	const liveAnswers = live.map((record) => withConfirmedFields(answersOf(record, rule, byEntry), rule));
	for (const answers of liveAnswers) for (const field of serverFields) answers.delete(field);

	const date = held.date ?? incoming.date;
	const filing = { ...(held.id && { id: held.id }), ...(date && { date }) };
	const deletedAt = later(deletionTime(held), deletionTime(incoming));
	if (live.length === 1 && rule.ignoresDeletion(live[0], deletedAt)) return only(live[0]);
	const isFiledAsBefore = deletedAt === deletionTime(held) && date === held.date;
	const staysLive =
		live.length === 2 ||
		live.some((record) => deletionTime(record) === deletedAt) ||
		liveAnswers.some((answers) => outlivesDeletion(answers, deletedAt, rule));
	if (!staysLive)
		return only(held.deleted && isFiledAsBefore ? held : { ...filing, updatedAt: deletedAt, deleted: true });

	// Against a tombstone there is one side, whichever version it came from.
	const [mine, theirs = new Map()] = liveAnswers.map((answers) => leftByDeletion(answers, deletedAt, rule));
	const merged = laterAnswers(mine, theirs, incoming.updatedAt > held.updatedAt ? theirs : mine);
	keepTogether(merged, [mine, theirs], rule);
	const savedNotes = lostNotes(merged, [mine, theirs], rule, filing);
	if (!held.deleted && isFiledAsBefore && addsNothing(merged, mine)) return { record: held, savedNotes };

	forgetOldNotes(merged);
	fillInDefaults(merged, entity);
	// A client that names each time gets them back that way.
	const sharesTimes = live.some(({ changedAt }) => !changedAt || THE_REST in changedAt);
	const record = {
		...filing,
		...Object.fromEntries(serverFields.filter((field) => field in held).map((field) => [field, held[field]])),
		...recordOf(merged, rule, { deletedAt, sharesTimes }),
		...(entity !== 'user' && { deleted: false }),
	};
	return { record, savedNotes };
}
