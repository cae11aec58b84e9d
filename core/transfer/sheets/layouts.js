// Sheets that are laid out for the eye: with headings on two rows, or with the days running across.
import { isSymptomName } from '../symptomNames.js';
import { isWrittenDate, looksLikeDate, soleDateIn } from './dates.js';
import { fieldNamed, readHeading } from './headings.js';

const SUBHEADING =
	/^(?:number|count|how many|severity|intensity|level|score|rating|hours|hrs|quality|length|start|end)$/i;
const SHORTEST_MONTH = 28;
const MOST_TITLE_ROWS = 10;

const isSubject = (text) => Boolean(fieldNamed(text)) || /^sleep$/i.test(text) || isSymptomName(text, []);

/** Headings with what the row `above` adds to them. A merged cell's text is in its first column. */
export function joinedHeadings(headings, above = []) {
	let group = '';
	return headings.map((heading, column) => {
		const upper = above[column]?.trim() ?? '';
		// Over the first column it is more likely the sheet's title.
		if (upper) group = column > 0 && isSubject(upper) && fieldNamed(upper) !== 'calendar' ? upper : '';
		if (!heading) return upper && isSubject(upper) ? upper : '';
		return group && SUBHEADING.test(heading) ? `${group} ${heading.toLowerCase()}` : heading;
	});
}

/** A row's dates, written out or as the days of the month in a title such as "March 2026". Null for any other row. */
function datesAcross([, ...cells], titles) {
	if (cells.filter(isWrittenDate).length > 1) return cells;
	const countsDays = cells.filter((cell, index) => Number(cell) === index + 1).length >= SHORTEST_MONTH;
	const month = countsDays && titles.find((title) => /\d{4}/.test(title) && soleDateIn(`1 ${title}`));
	return month ? cells.map((cell) => `${cell} ${month}`) : null;
}

/** The rows of a sheet that has a column for each day, turned to have a row for each. Null for any other sheet. */
export function turnedUpright(rows, sheetName = '') {
	const top = rows.slice(0, MOST_TITLE_ROWS);
	const titles = [...top.flat(), sheetName];
	const line = top.findIndex((row) => datesAcross(row, titles));
	const below = rows.slice(line + 1);
	if (line < 0 || !below.some(([heading]) => isSubject(readHeading(heading.trim()).name))) return null;
	// A second block of days would be filed under the dates of the first.
	if (below.some((row) => row.some(looksLikeDate) || datesAcross(row, titles))) return null;
	return ['Date', ...datesAcross(rows[line], titles)].map((date, column) => [
		date,
		...below.map((row) => row[column] ?? ''),
	]);
}
