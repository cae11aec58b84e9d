// A program may download a record, change it, move `updatedAt` and send it back with `changedAt` as it came.
// Read as a patch, that would change nothing, since it names no new time.
import { defaultsOf } from '@evenkeel/core/schemas/parseRecord';
import {
	answerTo,
	deletionTime,
	ENVELOPE,
	fieldOf,
	isBlank,
	isSameValue,
	later,
	THE_REST,
} from '@evenkeel/core/sync/answers';
import { takeApart } from '@evenkeel/core/sync/patches';

const timeOf = (at) => (typeof at === 'string' ? Date.parse(at) : NaN);

const differingFields = (input, stored) =>
	Object.keys(input).filter((field) => !stored || !isSameValue(input[field], stored[field]));

/** The edits in a record whose times could also be a patch's, if they are those of an earlier version of `stored`. */
function editsSinceDownload(entity, input, stored) {
	const {
		rule,
		sides: [sent, held],
	} = takeApart(entity, [{ changedAt: input.changedAt }, stored]);
	const latestSent = Object.values(input.changedAt).reduce(later, '');
	const hasSameTime = (key) => answerTo(held, key).at === answerTo(sent, key).at;
	const changedSince = [...held.keys(), ...sent.keys()].filter((key) => !hasSameTime(key));
	if (changedSince.some((key) => answerTo(held, key).at <= latestSent)) return [];

	const sharesATime = [...sent.keys()].some(hasSameTime);
	// Sending a download back leaves a time for the rest, so what has changed since may be this sender's last edit.
	const mayBeSentAgain =
		(!stored.changedAt || THE_REST in stored.changedAt) &&
		input.deleted === false &&
		defaultsOf(entity).every(([field]) => field in input);
	if (changedSince.length > 0 && !sharesATime && !mayBeSentAgain) return [];

	const named = [...sent.keys()].map(fieldOf);
	const changedByOthers = mayBeSentAgain ? [] : changedSince.map(fieldOf);
	// Without a shared time it could still be a late patch, whose defaults must erase nothing.
	const mayBeDefault = (field) =>
		!sharesATime && !named.includes(field) && isBlank(field, input[field], rule);
	return differingFields(input, stored).filter(
		(field) => !ENVELOPE.has(field) && !changedByOthers.includes(field) && !mayBeDefault(field),
	);
}

/** Whether `stored` has a note that was written after a download of it was made. */
export function hasUnseenNote(entity, { changedAt }, stored) {
	const {
		rule,
		sides: [held],
	} = takeApart(entity, [stored]);
	const latestSent = Object.values(changedAt).reduce(later, '');
	return (rule.notes ?? []).some((field) => answerTo(held, field).at > latestSent);
}

/** The fields that were changed in a download that is being sent back. Undefined for any other upload. */
export function editedFields(entity, input, stored) {
	const { changedAt } = input;
	const sentAt = timeOf(input.updatedAt);
	if (!changedAt || !Object.values(changedAt).every((at) => timeOf(at) < sentAt)) return undefined;
	if (entity === 'user' || changedAt[THE_REST]) return differingFields(input, stored);
	if (!(sentAt > timeOf(stored?.updatedAt)) || deletionTime(input) !== deletionTime(stored)) return undefined;
	const edits = editsSinceDownload(entity, input, stored);
	return edits.length > 0 ? edits : undefined;
}
