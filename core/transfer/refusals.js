import { ImportError } from './ImportError.js';

/** A ten-year backup is about 15 MB, and ten years of Bearable about 200,000 rows. */
export const FILE_LIMITS = { megabytes: 50, rows: 500_000, columns: 300 };

// The headings of Evenkeel's own spreadsheets that hold no check-ins.
const OTHER_SHEETS =
	/^\W*(?:Date\b.*Cooldown completed|Treatment\b.*Dose changes|Date due\W+Time due|Kind\W+Id\W+Field)/;

const REFUSALS = {
	empty: 'This file is empty. Export it again, and choose the new file.',
	too_large: `This file is over ${FILE_LIMITS.megabytes} MB. Split it into smaller files, such as one a year.`,
	too_long: `This file has over ${FILE_LIMITS.rows.toLocaleString('en')} entries. Split it into smaller files, such as one a year.`,
	too_wide: `This spreadsheet has over ${FILE_LIMITS.columns} columns. Evenkeel needs a row for each day, and a column for each symptom.`,
	zip: 'This is a zip file. Unzip it, then choose the CSV or JSON file inside. From Clue, that is measurements.json.',
	workbook:
		'This is a spreadsheet workbook. Open it in your spreadsheet app, save it as CSV UTF-8, and choose that file.',
	not_text:
		'This file is not UTF-8 text. If it is a spreadsheet, save it as CSV UTF-8, and choose that file.',
	damaged: 'This JSON file is damaged or cut short. Export it again, and choose the new file.',
	too_new: 'This backup was made by a newer version of Evenkeel. Update the app to restore it.',
	not_days:
		'This Evenkeel spreadsheet is only for reading. To bring these entries back, choose your backup (JSON).',
	no_dates:
		'Evenkeel found no date column in this file. A spreadsheet needs a row of headings, with one called Date and at least one more.',
	unknown:
		'Evenkeel does not recognise this file. Choose an Evenkeel backup, a spreadsheet saved as CSV, or an export from Clue, Flo, drip, Bearable or Daylio.',
};

export const refusal = (code) => new ImportError(code, REFUSALS[code]);

/** Refuses by name and size alone, so that a wrong file is never loaded. */
export function checkFile({ name = '', size }) {
	if (/\.(xls[xmb]?|ods|numbers)$/i.test(name)) throw refusal('workbook');
	if (/\.zip$/i.test(name)) throw refusal('zip');
	if (size > FILE_LIMITS.megabytes * 1024 * 1024) throw refusal('too_large');
}

/** Refuses what is plainly no diary, from its first characters. */
export function checkText(text) {
	if (typeof text !== 'string') throw refusal('not_text');
	checkFile({ size: text.length });
	const opening = text.slice(0, 2000);
	if (opening.startsWith('PK\x03\x04'))
		throw refusal(/\[Content_Types\]|xl\/|docProps\/|opendocument|\.iwa/.test(opening) ? 'workbook' : 'zip');
	if (/^(%PDF|\s*<)/.test(opening)) throw refusal('unknown');
	if (opening.includes('\0')) throw refusal('not_text');
	if (OTHER_SHEETS.test(opening)) throw refusal('not_days');
	if (!/\S/.test(text)) throw refusal('empty');
}

export function checkCount(entries) {
	if (entries > FILE_LIMITS.rows) throw refusal('too_long');
}
