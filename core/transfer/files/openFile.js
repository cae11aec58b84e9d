import { startHealthScan } from '../readers/appleHealth.js';
import { isAppleHealth } from '../readers/scanAppleHealth.js';
import { FILE_LIMITS, MOST_BYTES, refusal } from '../refusals.js';
import { isWorkbook, sheetsIn } from './workbook.js';
import { filesInZip, unpackAll } from './zip.js';

const OPENING_BYTES = 2000;
const PIECE_BYTES = 128 * 1024;

// Apple names the file in her language, and puts a second one beside it for clinics.
const HEALTH_FILE = /(?:^|\/)(?:apple_health_export\/(?!.*cda)[^/]+|export)\.xml$/i;
// The first of these that a zip has is read: the files of Clue, Fitbit, Garmin or Oura, and then anything likely.
const READABLE = [
	/(?:^|\/)(?:measurements\.json|sleep-[\d-]+\.json|[^/]*sleepData\.json|sleepmodel\.csv)$/i,
	/\.(?:csv|tsv|json|cluedata|xlsx)$/i,
	/\.txt$/i,
];

const startsWith = (bytes, signature) => signature.every((byte, index) => bytes[index] === byte);
const isZip = (bytes) => startsWith(bytes, [0x50, 0x4b]) && bytes[2] < 8;
// An old .xls, or an .xlsx with a password.
const isCompoundFile = (bytes) => startsWith(bytes, [0xd0, 0xcf, 0x11, 0xe0]);

/** A file that is in memory, in the form that `openFile` takes. */
export const fileOfBytes = (name, content) => ({
	name,
	size: content.length,
	bytes: async (offset, length) => content.slice(offset, offset + length),
	text: async () => new TextDecoder().decode(content),
});

async function scanHealth({ name, size, stream }, { pace, password }) {
	if (size > FILE_LIMITS.healthGigabytes * 2 ** 30) throw refusal('health_too_large');
	const scan = startHealthScan();
	const decoder = new TextDecoder();
	let done = 0;
	await stream(async (bytes) => {
		scan.write(decoder.decode(bytes, { stream: true }));
		await pace((done += bytes.length) / size);
	}, password);
	return { name, health: scan.end() };
}

async function unpackTexts(files, options) {
	const contents = await unpackAll(files, options);
	const parts = [];
	for (const [index, { name }] of files.entries()) {
		const file = fileOfBytes(name, contents[index]);
		if (/\.xlsx$/i.test(name))
			parts.push(...(await sheetsIn(await filesInZip(file, options.pace), options.pace)));
		else parts.push({ name, text: await file.text() });
		if (parts.reduce((sum, { text }) => sum + text.length, 0) > MOST_BYTES)
			throw refusal('unpacks_too_large');
	}
	return parts;
}

async function openZip(file, { pace, askPassword }) {
	const files = await filesInZip(file, pace);
	if (isWorkbook(files)) return sheetsIn(files, pace);
	if (files.some(({ name }) => /^(?:content\.xml|xl\/workbook\.bin)$|\.iwa$/.test(name)))
		throw refusal('workbook');

	const health = files.find(({ name }) => HEALTH_FILE.test(name));
	const candidates = READABLE.map((pattern) => files.filter(({ name }) => pattern.test(name)));
	const wanted = health ? [health] : candidates.find(({ length }) => length > 0);
	if (!wanted) throw refusal('nothing_in_zip');
	const opened = new Set(wanted);
	const unopened = files.filter((each) => !opened.has(each)).map(({ name }) => ({ name }));

	for (let lastError; ;) {
		const password = wanted.some(({ isLocked }) => isLocked) ? await askPassword(lastError) : undefined;
		try {
			const options = { pace, password };
			return [
				...(health ? [await scanHealth(health, options)] : await unpackTexts(wanted, options)),
				...unopened,
			];
		} catch (error) {
			if (!['wrong_password', 'password_or_damage'].includes(error.code)) throw error;
			lastError = error;
		}
	}
}

/**
 * Turns a file as it arrived into the parts that `readInSteps` takes. Its first bytes say what it is.
 * @param {{ name: string, size: number, text: Function, bytes: (offset, length) => Promise<Uint8Array> }} file
 * @param {object} options
 * @param {(share: number) => Promise} options.pace awaited between steps, and may throw to stop
 * @param {(lastError?: Error) => Promise<string>} options.askPassword called until a password fits, or it throws
 */
export async function openFile(file, options) {
	const { name, size, bytes } = file;
	if (size === 0) throw refusal('empty');
	const opening = await bytes(0, Math.min(size, OPENING_BYTES));
	if (isZip(opening)) return openZip(file, options);
	if (isCompoundFile(opening)) throw refusal('workbook');
	if (/\.zip$/i.test(name)) throw refusal('damaged_archive');

	async function stream(onBytes) {
		for (let offset = 0; offset < size; offset += PIECE_BYTES)
			await onBytes(await bytes(offset, Math.min(PIECE_BYTES, size - offset)));
	}
	if (isAppleHealth(new TextDecoder().decode(opening)))
		return [await scanHealth({ name, size, stream }, options)];
	if (size > MOST_BYTES) throw refusal('too_large');
	return [{ name, text: await file.text().catch(() => Promise.reject(refusal('not_text'))) }];
}
