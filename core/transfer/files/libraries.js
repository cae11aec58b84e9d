// Loaded only for a zip or a workbook. It imports nothing of ours, so that the web build keeps it in a file apart.
export { ERR_INVALID_PASSWORD, ERR_UNSUPPORTED_ENCRYPTION, ZipReader } from '@zip.js/zip.js/lib/zip-core-reader.js';
export { default as crc32 } from 'crc-32';
export { Inflate, zipSync } from 'fflate';
export { default as readXlsxFile } from 'read-excel-file/universal';
