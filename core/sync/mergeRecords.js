import { defaultsOf } from '../schemas/parseRecord.js';
import {
	answersOf,
	answerTo,
	deletionTime,
	fieldsByEntry,
	isBlank,
	isSameValue,
	later,
	recordOf,
	THE_REST,
} from './answers.js';
import { aboutEntity } from './entities.js';
import { noteFingerprint, replacedNoteKey } from './notes.js';

const REMEMBERED_NOTES = 50;

const textOf = ({ value }) => JSON.stringify(value) ?? '';

// A tie goes to the greater text, so that the order of arrival decides nothing.
function laterAnswer(held, incoming) {
	if (held.at !== incoming.at) return incoming.at > held.at ? incoming : held;
	if (held.at) return textOf(incoming) > textOf(held) ? incoming : held;
	// Neither was answered, but a "no" that she saw and left says more than "not recorded".
	return incoming.value === false && (held.value ?? null) === null ? incoming : held;
}

function withConfirmedFields(answers, rule) {
	for (const [field, details] of Object.entries(rule.details ?? {})) {
		const answer = answerTo(answers, field);
		const at = details.map((detail) => answerTo(answers, detail).at).reduce(later, answer.at);
		if (at > answer.at && !isBlank(field, answer.value, rule)) answers.set(field, { ...answer, at });
	}
	return answers;
}

function outlives(answers, deletedAt, rule) {
	const given = [...answers]
		.filter(([key, { value }]) => !isBlank(key, value, rule))
		.map(([, answer]) => answer);
	const isNewer = ({ at }) => at >= deletedAt;
	const isMadeAnew = given.every(isNewer) && [...answers.values()].some(isNewer);
	return isMadeAnew || (Boolean(rule.outlivesDeletion) && given.some(isNewer));
}

const since = (answers, deletedAt, rule) =>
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
function lostNotes(merged, sides, rule, date) {
	return (rule.notes ?? []).flatMap((field) =>
		sides
			.map((side) => answerTo(side, field))
			.filter(({ value }) => value && !answerTo(merged, field).value?.includes(value))
			.filter(({ value, at }) => at > answerTo(merged, replacedNoteKey(field, value)).at)
			.map(({ value: text, at }) => {
				const day = date ?? at.slice(0, 10);
				return { id: `${day}@${noteFingerprint(text)}`, date: day, text, updatedAt: at, deleted: false };
			}),
	);
}

// The first stays, because it may be the one that the server still holds.
function forgetOldNotes(merged) {
	const replaced = [...merged.keys()]
		.filter((key) => key.includes('~'))
		.sort((a, b) => Date.parse(merged.get(a).at) - Date.parse(merged.get(b).at));
	for (const key of replaced.slice(1, -REMEMBERED_NOTES)) merged.delete(key);
}

/**
 * Merges two versions of a record, answer by answer. Phone and server both use it, for every entity.
 * @returns {{ record: object, savedNotes: object[] }} `record` is `held` itself when `incoming` adds nothing
 */
export function mergeRecords(entity, held, incoming) {
	const { hers, serverFields = [], merge: rule = {} } = aboutEntity(entity);
	const only = (record) => ({ record, savedNotes: [] });
	if (!held) return only(incoming);
	if (!hers) return only(held.updatedAt > incoming.updatedAt ? held : incoming);

	const live = [held, incoming].filter(({ deleted }) => !deleted);
	const byEntry = fieldsByEntry(rule, live);
	const whole = live.map((record) => withConfirmedFields(answersOf(record, rule, byEntry), rule));
	for (const answers of whole) for (const field of serverFields) answers.delete(field);

	const date = held.date ?? incoming.date;
	const filing = { ...(held.id && { id: held.id }), ...(date && { date }) };
	const deletedAt = later(deletionTime(held), deletionTime(incoming));
	const isSameDeletion = deletedAt === deletionTime(held) && date === held.date;
	if (
		live.length < 2 &&
		!(live.length === 1 && (deletionTime(live[0]) === deletedAt || outlives(whole[0], deletedAt, rule)))
	)
		return only(held.deleted && isSameDeletion ? held : { ...filing, updatedAt: deletedAt, deleted: true });

	const [mine, theirs = new Map()] = whole.map((answers) => since(answers, deletedAt, rule));
	// The later version gives a list its order.
	const merged = new Map();
	for (const side of incoming.updatedAt > held.updatedAt ? [theirs, mine] : [mine, theirs]) {
		for (const key of side.keys())
			if (!merged.has(key)) merged.set(key, laterAnswer(answerTo(mine, key), answerTo(theirs, key)));
	}
	keepTogether(merged, [mine, theirs], rule);
	const savedNotes = lostNotes(merged, [mine, theirs], rule, date);

	const isHeld = (key) =>
		merged.get(key).at === answerTo(mine, key).at &&
		isSameValue(merged.get(key).value, answerTo(mine, key).value);
	if (!held.deleted && isSameDeletion && [...merged.keys()].every(isHeld))
		return { record: held, savedNotes };

	forgetOldNotes(merged);
	for (const [field, value] of defaultsOf(entity)) {
		const answer = answerTo(merged, field);
		if (answer.value === undefined) merged.set(field, { ...answer, value });
	}
	const isBrief = live.some(({ changedAt }) => !changedAt || THE_REST in changedAt);
	const record = {
		...filing,
		...Object.fromEntries(serverFields.filter((field) => field in held).map((field) => [field, held[field]])),
		...recordOf(merged, rule, { deletedAt, isBrief }),
		...(entity !== 'user' && { deleted: false }),
	};
	return { record, savedNotes };
}
