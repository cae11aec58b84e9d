import { parseRecord } from '../schemas/parseRecord.js';
import { THE_REST } from '../sync/answers.js';
import { HER_ENTITIES, herEntitiesIn, latestDateOf } from '../sync/entities.js';
import { IMPORTED_AT } from '../sync/importTimes.js';
import { createDraft } from './draft/createDraft.js';
import { keysSayingNo } from './importMarks.js';
import { startHealthScan } from './readers/appleHealth.js';
import { isAppleHealth } from './readers/scanAppleHealth.js';
import { readParts } from './readParts.js';
import { finish, mapListsInSteps, stretch } from './steps.js';

/** Only what the file says gets a time, so that an upload adds to a day and leaves its other answers alone. */
const timesOf = (record) =>
	Object.fromEntries([THE_REST, ...keysSayingNo(record)].map((key) => [key, IMPORTED_AT]));

/**
 * `readDiaryFile` as a job, for the parts that `openFile` gives. It returns the `file`, and the `choices` that she
 * can change: its `columns`, `tags` and `moods`, each with the way in which it was read.
 */
export function* readInSteps(parts, options = {}) {
	const draft = createDraft(options);
	const found = yield* stretch(0, 0.5, readParts(parts, draft, options.dateOrder));
	const isBackup = found.source === 'backup';

	function validated(input, entity, index) {
		const times = isBackup ? {} : { changedAt: timesOf(input) };
		const { record, reason } = parseRecord(entity, { updatedAt: IMPORTED_AT, ...times, ...input });
		const { today } = options;
		const isFuture = today && record?.date > latestDateOf(entity, today);
		if (record && !isFuture) return record;
		const where =
			[input?.date, input?.name].find((label) => typeof label === 'string') ?? `Entry ${index + 1}`;
		found.skipped.push({ where, reason: reason ?? 'This day has not come yet.' });
		return null;
	}
	const entities = [...new Set([...HER_ENTITIES, ...(isBackup ? herEntitiesIn(found) : [])])];
	const lists = Object.fromEntries(entities.map((entity) => [entity, found[entity] ?? []]));
	const records = yield* stretch(0.5, 1, mapListsInSteps(lists, entities, validated));
	return { file: { ...found, ...records }, choices: draft.choices.listed() };
}

function partOf(text) {
	if (typeof text !== 'string' || !isAppleHealth(text)) return { text };
	const scan = startHealthScan();
	scan.write(text);
	return { health: scan.end() };
}

/**
 * Reads an Evenkeel backup, a spreadsheet or another app's export, with the same guesses as the import screen.
 * Where the screen would ask her, the column is left out and listed.
 * @param {string} text
 * @param {object} [options] see docs/import-export.md
 * @returns {object} `checkIns`, `episodes`, `symptomDefs` and her other entities, ready for POST /sync, with
 * `skipped` as `{ where, reason }`, `remarks` on how values were converted, `source`, and a backup's `profile`
 * @throws {ImportError} naming the cause, when the file cannot be read at all
 */
export const readDiaryFile = (text, options) => finish(readInSteps([partOf(text)], options)).file;
