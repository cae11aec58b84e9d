// Loaded only for a zip or a workbook. It imports nothing of ours, so that the web build keeps it in a file apart.
// zip.js is held at 2.8.34. From 2.8.37 it has an `import()` of a variable, which Hermes cannot compile.
export {
	configure,
	ERR_INVALID_PASSWORD,
	ERR_UNSUPPORTED_COMPRESSION,
	ERR_UNSUPPORTED_ENCRYPTION,
	Reader,
	ZipReader,
} from '@zip.js/zip.js/lib/zip-core.js';
export { Inflate, zipSync } from 'fflate';
export { default as readXlsxFile } from 'read-excel-file/universal';
