import { parseRecord } from '../schemas/parseRecord.js';
import { HER_ENTITIES, herEntitiesIn } from '../sync/entities.js';
import { createDraft } from './createDraft.js';
import { isBackup, readBackup } from './readers/backup.js';
import { bearable } from './readers/bearable.js';
import { clue } from './readers/clue.js';
import { daylio } from './readers/daylio.js';
import { drip } from './readers/drip.js';
import { flo } from './readers/flo.js';
import { spreadsheet } from './readers/spreadsheet.js';
import { checkText, refusal } from './refusals.js';
import { findHeader, readRows } from './sheets/table.js';
import { finish, mapListsInSteps, stretch } from './steps.js';

const JSON_READERS = [clue, flo];
const CSV_READERS = [drip, bearable, daylio, spreadsheet];

// Earlier than anything that she logged, so that an uploaded import never wins a conflict.
const IMPORTED_AT = '2000-01-01T00:00:00.000Z';

const LOST_LETTERS =
	'Some letters could not be read. To keep accents, save the file as CSV UTF-8 and choose it again.';

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		throw refusal('damaged');
	}
}

function* readJson(text, { draft }) {
	const json = parseJson(text);
	if (isBackup(json)) return readBackup(json);
	const reader = JSON_READERS.find(({ matches }) => matches(json));
	if (!reader) throw refusal('unknown');
	yield* reader.read(json, draft);
	return { source: reader.source, ...draft.gathered() };
}

/** A heading such as "Date (DD/MM/YYYY)" says which comes first. */
const orderInHeading = (key) =>
	(/\bdd? mm?\b/.test(key) && 'dayFirst') || (/\bmm? dd? y/.test(key) && 'monthFirst') || undefined;

function* readCsv(anyLineEndings, { draft, dateOrder }) {
	const text = anyLineEndings.replace(/\r+\n?/g, '\n');
	const header = findHeader(text);
	const reader = CSV_READERS.find(({ matches }) => matches(header.keys));
	const cellOf = (cells, key) => cells[header.keys.indexOf(key)] ?? '';
	const dateTextOf = (cells) =>
		reader.dateText?.((key) => cellOf(cells, key)) ?? cells[header.dateColumn] ?? '';
	if (text.includes('\ufffd')) draft.remark(LOST_LETTERS);

	const repaired = reader.repair && header.delimiter === ',' ? reader.repair(text) : text;
	const options = {
		draft,
		dateTextOf,
		dateOrder: dateOrder ?? orderInHeading(header.keys[header.dateColumn]),
	};
	const rows = yield* stretch(0, 0.4, readRows(repaired, header, options));
	yield* stretch(0.4, 1, reader.read(rows, draft, { ...header, cellOf }));
	return { source: reader.source, ...draft.gathered() };
}

/** `readDiaryFile` as a job, for a screen that shows progress. */
export function* readDiaryFileInSteps(file, { dateOrder, symptomDefs = [], today } = {}) {
	checkText(file);
	const text = file.replace(/^\ufeff+/, '');
	const read = /^\s*(?:\{|\[\s*(?:[[\]{"\d]|$))/.test(text) ? readJson : readCsv;
	const found = yield* stretch(0, 0.5, read(text, { draft: createDraft(symptomDefs), dateOrder }));

	function validated(input, entity, index) {
		const { record, reason } = parseRecord(entity, { updatedAt: IMPORTED_AT, ...input });
		const isFuture = today && record?.date > today;
		if (record && !isFuture) return record;
		const where =
			[input?.date, input?.name].find((label) => typeof label === 'string') ?? `Entry ${index + 1}`;
		found.skipped.push({ where, reason: reason ?? 'This day has not come yet.' });
		return null;
	}
	const entities = [
		...new Set([...HER_ENTITIES, ...(found.source === 'backup' ? herEntitiesIn(found) : [])]),
	];
	const lists = Object.fromEntries(entities.map((entity) => [entity, found[entity] ?? []]));
	return { ...found, ...(yield* stretch(0.5, 1, mapListsInSteps(lists, entities, validated))) };
}

/**
 * Reads an Evenkeel backup, a spreadsheet, or an export from Clue, Flo, drip, Bearable or Daylio.
 * @param {string} text
 * @param {object} [options]
 * @param {'dayFirst' | 'monthFirst' | 'yearFirst'} [options.dateOrder] her answer after an "ambiguous_dates" error
 * @param {object[]} [options.symptomDefs] her symptoms, which names in the file are matched with
 * @param {string} [options.today] later dates are skipped
 * @returns {object} `checkIns`, `episodes`, `symptomDefs` and her other entities, ready for POST /sync, with
 * `skipped` as `{ where, reason }`, `remarks` on how values were converted, `source`, and a backup's `profile`
 * @throws {ImportError} naming the cause, when the file cannot be read at all
 */
export const readDiaryFile = (text, options) => finish(readDiaryFileInSteps(text, options));
