import { parseRecord } from '@evenkeel/core/schemas/parseRecord';
import { ENVELOPE, fieldOf, THE_REST } from '@evenkeel/core/sync/answers';
import { mergeRuleOf } from '@evenkeel/core/sync/entities';
import { wholePatch, withStoredDetails } from '@evenkeel/core/sync/patches';
import * as z from 'zod';
import { editedFields, hasUnseenNote } from './editedDownload.js';

const noteEditsSchema = z.object({ replaced: z.array(z.string().regex(/^n\d{1,10}$/)) });

/** The fields that a patch names, with those that are settled together with them. */
function namedFields(entity, changedAt) {
	const { details, follows } = mergeRuleOf(entity);
	const named = Object.keys(changedAt).map(fieldOf);
	const groups = Object.entries({ ...details, ...follows }).map(([field, dependants]) => [
		field,
		...dependants,
	]);
	return [...named, ...groups.filter((group) => group.some((field) => named.includes(field))).flat()];
}

/**
 * Reads an uploaded record as a patch. Only the fields that compete are validated, against the stored rest.
 * A client that sends neither `changedAt` nor `noteEdits` wins or loses with all that it sent,
 * and is taken to have seen the note that it replaces.
 * @returns {{ patch: object, keepsLostNotes: boolean } | { reason: string }}
 */
export function readPatch(entity, { noteEdits, ...input }, stored) {
	const rest = stored && !stored.deleted ? stored : undefined;
	const edited = editedFields(entity, input, rest);
	const changedAt = edited ? undefined : (input.changedAt ?? undefined);

	let fields = edited ?? Object.keys(input);
	if (changedAt)
		fields = namedFields(entity, changedAt).filter(
			(field) => Object.hasOwn(input, field) || Object.hasOwn(changedAt, field),
		);
	fields = [...fields, ...ENVELOPE];

	// A time for the rest would claim stored answers too, so such a record must stand alone.
	const completed =
		rest && !changedAt?.[THE_REST]
			? { ...rest, ...Object.fromEntries(fields.map((field) => [field, input[field]])) }
			: input;
	const { record, reason } = parseRecord(entity, { ...completed, changedAt }, rest);
	if (reason) return { reason };
	if (changedAt || record.deleted) return { patch: record, keepsLostNotes: true };

	const replaced = noteEdits && noteEditsSchema.safeParse(noteEdits).data?.replaced;
	if (!replaced && record.updatedAt < rest?.updatedAt) return { patch: rest, keepsLostNotes: false };
	const replacedNotes = (replaced || []).map((fingerprint) => `note~${fingerprint}`);
	// A download that is sent back held every detail, so what it lacks was removed.
	const whole = rest && !edited ? withStoredDetails(entity, record, rest) : record;
	const keepsLostNotes = Boolean(replaced || (edited && rest && hasUnseenNote(entity, input, rest)));
	return { patch: wholePatch(entity, whole, { fields, replacedNotes }), keepsLostNotes };
}
