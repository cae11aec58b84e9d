import { LIMITS } from '../limits.js';
import { isContainer } from '../sync/answers.js';

/**
 * Why an input is too odd to be worth validating, or null. A schema would list a fault for each of a million items.
 * @param {string} [json] Its text, if the caller has that already.
 */
export function shapeRefusal(input, json) {
	if (!isContainer(input) || Array.isArray(input)) return 'A record must be a JSON object.';

	let count = 0;
	for (let depth = 1, level = [input]; level.length > 0; depth += 1) {
		if (depth > LIMITS.recordDepth) return `A record can be nested up to ${LIMITS.recordDepth} levels deep.`;
		const contents = level.map((container) =>
			Array.isArray(container) ? container : Object.values(container),
		);
		for (const { length } of contents) count += length;
		if (count > LIMITS.valuesPerRecord) return `A record can hold up to ${LIMITS.valuesPerRecord} values.`;
		level = contents.flatMap((values) => values.filter(isContainer));
	}
	return (json ?? JSON.stringify(input)).length > LIMITS.recordCharacters
		? `A record can have up to ${LIMITS.recordCharacters} characters.`
		: null;
}
