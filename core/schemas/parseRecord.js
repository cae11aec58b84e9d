import { aboutEntity } from '../sync/entities.js';
import { tombstoneSchema } from './fields.js';

const NAME_ERROR = 'The name of a field cannot hold ".", "~" or "*".';

const prepared = new Map();

/** Builds an entity's checks, once. Calling it ahead spares her first save the wait. */
export function prepareSchema(entity) {
	const about = aboutEntity(entity);
	if (!prepared.has(about)) {
		const schema = about.schema();
		const fields = Object.entries(schema.shape);
		prepared.set(about, {
			schema,
			neverNull: new Set(fields.filter(([, field]) => !field.safeParse(null).success).map(([name]) => name)),
			notHers: new Set([
				'userId',
				...(about.serverFields ?? []),
				...(schema.shape.deleted ? [] : ['deleted', 'date']),
			]),
			defaults: fields
				.map(([name, field]) => [name, field.safeParse(undefined).data])
				.filter(([name, value]) => value !== undefined && name !== 'deleted'),
		});
	}
	return prepared.get(about);
}

/** The `[field, value]` pairs that an entity's records have until she answers. */
export const defaultsOf = (entity) => prepareSchema(entity).defaults;

const faultIn = (record, { message, path }) =>
	JSON.stringify([message, path[0], path.reduce((value, step) => value?.[step], record)]);

/**
 * Checks a record that she writes, or its tombstone, against its entity's schema. Unknown fields are kept, and null
 * clears any field. A fault that the `stored` version has too is not this change's, and may be a later version's value.
 * @returns {{ record: object } | { reason: string }}
 */
export function parseRecord(entity, input, stored) {
	if (typeof input !== 'object' || input === null) return { reason: 'A record must be a JSON object.' };
	if (entity !== 'user' && input.deleted === true) {
		const { data, error } = tombstoneSchema.safeParse(input);
		return error ? { reason: error.issues[0].message } : { record: data };
	}

	const { schema, neverNull, notHers, defaults } = prepareSchema(entity);
	const given = {};
	for (const name of Object.keys(input)) {
		const value = input[name];
		if (/[.~*]|^__proto__$/.test(name)) return { reason: NAME_ERROR };
		if (value !== undefined && !notHers.has(name) && !(value === null && neverNull.has(name)))
			given[name] = value;
	}
	const { data, error } = schema.safeParse(given);
	if (!error) return { record: data };

	const oldFaults = stored && !stored.deleted ? (schema.safeParse(stored).error?.issues ?? []) : [];
	const excused = new Set(oldFaults.map((issue) => faultIn(stored, issue)));
	const fault = error.issues.find((issue) => !excused.has(faultIn(given, issue)));
	if (fault) return { reason: fault.message };
	const tidied = Object.entries(given).map(([name, value]) => [
		name,
		schema.shape[name]?.safeParse?.(value).data ?? value,
	]);
	return { record: Object.fromEntries([...defaults, ...tidied]) };
}
