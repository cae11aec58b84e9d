import { LIMITS } from '@evenkeel/core/limits';
import { Refusal } from '../http/refusal.js';
import { uploadBody } from './uploadBody.js';

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');
const STEP_BYTES = 128 * 1024;

const tooMany = (limit, things) =>
	new Refusal(
		413,
		'too_large',
		`That is too much at once. An upload can hold up to ${limit.toLocaleString('en')} ${things}.`,
	);

/** Carries a count of JSON's punctuation on through the next bytes. */
function countOn(bytes, { index, isInText, values, containers }) {
	for (const end = Math.min(index + STEP_BYTES, bytes.length); index < end; index += 1) {
		const byte = bytes[index];
		if (byte === QUOTE) isInText = !isInText;
		else if (isInText) index += byte === BACKSLASH ? 1 : 0;
		else if (byte === COMMA) values += 1;
		else if (byte === BRACKET || byte === BRACE) containers += 1;
	}
	return { index, isInText, values, containers };
}

// Two bytes of JSON can take a hundred in memory, so the size of a body does not bound the cost of parsing it.
async function refuseIfDense(bytes, giveWay) {
	let count = { index: 0, isInText: false, values: 1, containers: 0 };
	while (count.index < bytes.length) {
		count = countOn(bytes, count);
		if (count.containers > LIMITS.containersPerUpload)
			throw tooMany(LIMITS.containersPerUpload, 'lists and objects');
		if (count.values > LIMITS.valuesPerUpload) throw tooMany(LIMITS.valuesPerUpload, 'values');
		await giveWay();
	}
}

/** The upload in a request's bytes. Its records are checked one by one later. */
export async function readUpload(bytes, { parseJson, giveWay }) {
	if (bytes.length > LIMITS.containersPerUpload) await refuseIfDense(bytes, giveWay);
	const body = await parseJson(bytes.toString());
	if (Object.keys(typeof body === 'object' ? (body ?? {}) : {}).length > LIMITS.recordsPerUpload)
		throw tooMany(LIMITS.recordsPerUpload, 'lists of records');

	const { data, error } = uploadBody.safeParse(body);
	if (data) return data;
	const [{ message, path }] = error.issues;
	throw new Refusal(400, 'invalid', message, { field: path.join('/') });
}
