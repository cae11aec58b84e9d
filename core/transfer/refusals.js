import { ImportError } from './ImportError.js';

/** A ten-year backup is about 15 MB, and ten years of Bearable about 200,000 rows. */
export const FILE_LIMITS = {
	megabytes: 50,
	rows: 500_000,
	columns: 300,
	healthGigabytes: 10,
	filesInZip: 50_000,
};

// The headings of Evenkeel's own spreadsheets that hold no check-ins.
const OTHER_SHEETS =
	/^\W*(?:Date\b.*Cooldown completed|Treatment\b.*Dose changes|Date due\W+Time due|Kind\W+Id\W+Field)/;

const REFUSALS = {
	empty: 'This file is empty. Export it again, and choose the new file.',
	too_large: `This file is over ${FILE_LIMITS.megabytes} MB. Split it into smaller files, such as one a year.`,
	too_long: `This file has over ${FILE_LIMITS.rows.toLocaleString('en')} entries. Split it into smaller files, such as one a year.`,
	too_wide: `This spreadsheet has over ${FILE_LIMITS.columns} columns. Evenkeel needs a row for each day, and a column for each symptom.`,
	unpacks_too_large: `This file unpacks to over ${FILE_LIMITS.megabytes} MB. Split it into smaller files, such as one a year.`,
	health_too_large: `This export unpacks to over ${FILE_LIMITS.healthGigabytes} GB, which is more than Evenkeel can read.`,
	too_many_files: `This zip holds over ${FILE_LIMITS.filesInZip.toLocaleString('en')} files. Unzip it, and choose the one with your history.`,
	zip: 'This is a zip file, which cannot be read as text. Unzip it, then choose the CSV or JSON file inside.',
	wrong_password:
		'That password does not open this file. Check it against the one that you were sent, capitals included.',
	password_or_damage:
		'Either that password is wrong, or the file is damaged. Check the password, or download the file again.',
	damaged_archive: 'This file is damaged or cut short. Download or save it again, and choose the new copy.',
	unusual_zip: 'This zip is packed in a way that Evenkeel cannot open. Unzip it, and choose the file inside.',
	nothing_in_zip: 'This zip holds no spreadsheet, backup or export that Evenkeel can read.',
	damaged_health:
		'This Apple Health export is damaged or cut short. Export it again, and choose the new file.',
	workbook:
		'Evenkeel cannot open this kind of workbook. In your spreadsheet app, save it as CSV UTF-8, or as .xlsx with no password.',
	not_text:
		'This file is not UTF-8 text. If it is a spreadsheet, save it as CSV UTF-8, and choose that file.',
	damaged: 'This JSON file is damaged or cut short. Export it again, and choose the new file.',
	too_new: 'This backup was made by a newer version of Evenkeel. Update the app to restore it.',
	not_days:
		'This Evenkeel spreadsheet is only for reading. To bring these entries back, choose your backup (JSON).',
	no_dates:
		'Evenkeel found no date column in this file. A spreadsheet needs a row of headings, with one called Date and at least one more.',
	no_years:
		'The dates in this file have no year. Add it in your spreadsheet app, or choose the full export from your account.',
	unknown:
		'Evenkeel does not recognise this file. Choose an Evenkeel backup, a spreadsheet, or an export from Apple Health, Clue, Flo, drip, Bearable, Daylio, Fitbit, Oura or Garmin.',
};

export const refusal = (code) => new ImportError(code, REFUSALS[code]);

export const MOST_BYTES = FILE_LIMITS.megabytes * 2 ** 20;

/** Refuses what is plainly no diary, from its first characters. */
export function checkText(text) {
	if (typeof text !== 'string') throw refusal('not_text');
	if (text.length > MOST_BYTES) throw refusal('too_large');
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
