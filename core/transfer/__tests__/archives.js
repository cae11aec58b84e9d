import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';

/** A zip of texts or bytes by name. `options` are zip.js's, such as `password` and `zipCrypto`. */
export async function aZip(files, options) {
	const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
	for (const [name, content] of Object.entries(files))
		await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
	return writer.close();
}

function cellOf(value, place) {
	if (value === null) return '';
	if (value instanceof Date) return `<c r="${place}" s="1"><v>${value / 86_400_000 + 25_569}</v></c>`;
	if (typeof value === 'string') return `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
	return `<c r="${place}" t="${typeof value === 'boolean' ? 'b' : 'n'}"><v>${Number(value)}</v></c>`;
}

const rowOf = (cells, line) =>
	`<row r="${line + 1}">${cells.map((cell, column) => cellOf(cell, `${String.fromCharCode(65 + column)}${line + 1}`)).join('')}</row>`;

/** An .xlsx file, from each sheet's rows by its name. */
export function aWorkbook(sheets) {
	const each = (write) => Object.keys(sheets).map(write).join('');
	const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
	return aZip({
		'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="r${index}"/>`)}</sheets></workbook>`,
		'xl/_rels/workbook.xml.rels': `<Relationships>${each((name, index) => `<Relationship Id="r${index}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index}.xml"/>`)}</Relationships>`,
		'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
		...Object.fromEntries(
			Object.values(sheets).map((rows, index) => [
				`xl/worksheets/sheet${index}.xml`,
				`<worksheet><sheetData>${rows.map(rowOf).join('')}</sheetData></worksheet>`,
			]),
		),
	});
}
