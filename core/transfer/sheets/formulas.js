/** Text that a spreadsheet would run. Apostrophes before it match too, so that her own survive a round trip. */
export const FORMULA_START = /^(?:['\s]*[=+\-@]|'*[\t\r])/;

/** Removes the apostrophe that keeps such a cell as text. */
export const withoutFormulaGuard = (cell) =>
	cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
