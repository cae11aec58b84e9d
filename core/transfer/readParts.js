// A part is one text of a file, such as a workbook's sheet or a file in a zip: `{ name, text }`.
// One with `health` is a scanned Apple Health export, and one with neither was not opened.
import { ImportError } from './ImportError.js';
import { readAppleHealth } from './readers/appleHealth.js';
import { isBackup, readBackup } from './readers/backup.js';
import { bearable } from './readers/bearable.js';
import { clue } from './readers/clue.js';
import { daylio } from './readers/daylio.js';
import { drip } from './readers/drip.js';
import { flo } from './readers/flo.js';
import { NOT_READ } from './readers/labels.js';
import { spreadsheet } from './readers/spreadsheet.js';
import { fitbit, garmin, oura } from './readers/wearables.js';
import { checkCount, checkText, refusal } from './refusals.js';
import { readDates } from './sheets/dates.js';
import { datedRows, findHeader, readRows, uprightText } from './sheets/table.js';
import { stretch } from './steps.js';

const JSON_READERS = [fitbit, garmin, oura, clue, flo];
const CSV_READERS = [drip, bearable, daylio, spreadsheet];

const LOST_LETTERS =
	'Some letters could not be read. To keep accents, save the file as CSV UTF-8 and choose it again.';

function parseJson(text) {
	try {
		return JSON.parse(text);
	} catch {
		throw refusal('damaged');
	}
}

/** The job of taking a text apart, as `{ backup }`, `{ reader, json }` or `{ reader, header, rows }`. */
function* parse({ name, text: file }, sheet, draft) {
	checkText(file);
	const anyLineEndings = file.replace(/^\ufeff+/, '');
	if (/^\s*(?:\{|\[\s*(?:[[\]{"\d]|$))/.test(anyLineEndings)) {
		const json = parseJson(anyLineEndings);
		if (isBackup(json)) return { backup: json };
		const reader = JSON_READERS.find(({ matches }) => matches(json));
		if (!reader) throw refusal('unknown');
		return { reader, json };
	}
	const text = uprightText(anyLineEndings.replace(/\r+\n?/g, '\n'), name);
	const header = findHeader(text);
	const reader = CSV_READERS.find(({ matches }) => matches(header.keys));
	if (text.includes('\ufffd')) draft.remark(LOST_LETTERS);
	const repaired = reader.repair && header.delimiter === ',' ? reader.repair(text) : text;
	return { reader, header, rows: yield* readRows(repaired, header, sheet) };
}

function* readTable({ reader, header, rows }, draft, dateOrder) {
	if (reader === spreadsheet) return yield* reader.read(rows, draft, { ...header, dateOrder });

	const { keys, headings, dateColumn } = header;
	keys.forEach((key, index) => {
		if (reader.columns?.includes(key) === false && rows.some(({ cells }) => cells[index]))
			draft.skip(`Column “${headings[index]}”`, NOT_READ);
	});
	const cellOf = (cells, key) => cells[keys.indexOf(key)] ?? '';
	const dateTexts = rows.map(
		({ cells }) => reader.dateText?.((key) => cellOf(cells, key)) ?? cells[dateColumn] ?? '',
	);
	const dates = yield* stretch(0, 0.2, readDates(dateTexts, dateOrder));
	const dated = datedRows(rows, { headings, dates, dateTexts }, draft);
	return yield* stretch(0.2, 1, reader.read(dated, draft, { keys, cellOf }));
}

/** Sheets with the same headings, such as one for each year, are judged as one. */
function addTable(tables, table) {
	const twin = tables.find(({ header }) => String(header.keys) === String(table.header.keys));
	if (twin) twin.rows = twin.rows.concat(table.rows);
	else tables.push(table);
	checkCount(tables.reduce((count, { rows }) => count + rows.length, 0));
}

/** The job of reading every part into a draft. One that cannot be read is listed, unless none can be. */
export function* readParts(parts, draft, dateOrder) {
	const opened = parts.filter((part) => 'text' in part || part.health);
	const [sources, tables, failures] = [[], [], []];

	function* take({ name, text, health }) {
		if (health) {
			sources.push('appleHealth');
			return yield* readAppleHealth(health, draft);
		}
		const { backup, reader, json, ...table } = yield* parse(
			{ name, text },
			opened.length > 1 ? name : undefined,
			draft,
		);
		if (backup) return readBackup(backup);
		if (json) yield* reader.read(json, draft);
		else addTable(tables, { reader, ...table });
		return void sources.push(reader.source);
	}

	for (const [index, part] of opened.entries()) {
		try {
			const restored = yield* stretch(
				(0.4 * index) / opened.length,
				(0.4 * (index + 1)) / opened.length,
				take(part),
			);
			if (!restored) continue;
			const others = parts
				.filter((other) => other !== part)
				.map(({ name }) => ({ where: name, reason: NOT_READ }));
			return { ...restored, skipped: [...restored.skipped, ...others] };
		} catch (error) {
			if (!(error instanceof ImportError) || error.code.startsWith('too_')) throw error;
			failures.push(error);
			draft.skip(part.name, ['unknown', 'empty'].includes(error.code) ? NOT_READ : error.message);
		}
	}
	if (sources.length === 0) throw failures[0] ?? refusal('empty');

	for (const [index, table] of tables.entries()) {
		const job = readTable(table, draft, dateOrder);
		yield* stretch(0.4 + (0.6 * index) / tables.length, 0.4 + (0.6 * (index + 1)) / tables.length, job);
	}
	for (const part of parts) if (!('text' in part || part.health)) draft.skip(part.name, NOT_READ);
	return { source: sources[0], ...draft.gathered() };
}
