import { instantField } from '@evenkeel/core/schemas/fields';
import { Refusal } from '../http/refusal.js';

/** A cursor is a stamp. During a first sync it also holds the position reached, reading back from today. */
export function writeCursor({ stamp, position }) {
	return position ? `${stamp}.${Buffer.from(position).toString('base64url')}` : String(stamp);
}

/** Reads a cursor, or an ISO time, which stands for the stamp of that moment. */
export function readCursor(text) {
	if (instantField.safeParse(text).success) return { stamp: Date.parse(text) * 1000 };

	const [, stamp, encoded] = /^(\d{1,16})(?:\.([\w-]+))?$/.exec(text) ?? [];
	const position = encoded && Buffer.from(encoded, 'base64url').toString();
	if (!stamp || position?.includes('\0')) {
		throw new Refusal(400, 'invalid', '"since" must be the value from the last reply, or an ISO time.');
	}
	return { stamp: Number(stamp), position };
}
