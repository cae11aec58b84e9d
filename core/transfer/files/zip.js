// zip.js finds and decrypts the files. fflate inflates them, because Hermes has no DecompressionStream or WebAssembly.
import { FILE_LIMITS, MOST_BYTES, refusal } from '../refusals.js';

const [STORED, DEFLATED] = [0, 8];
// Deflate grows a thousandfold at most, so one step never holds more than a few megabytes.
const STEP_BYTES = 8 * 1024;

async function unpack(entry, password, onBytes) {
	const { crc32, Inflate, ERR_INVALID_PASSWORD, ERR_UNSUPPORTED_ENCRYPTION } = await import('./libraries.js');
	if (![STORED, DEFLATED].includes(entry.compressionMethod)) throw refusal('unusual_zip');

	const ready = [];
	const inflater = entry.compressionMethod === DEFLATED ? new Inflate((bytes) => ready.push(bytes)) : ready;
	let [size, checksum, stoppedBy] = [0, 0, undefined];

	async function write(packed) {
		for (let start = 0; start < packed.length; start += STEP_BYTES) {
			inflater.push(packed.subarray(start, start + STEP_BYTES));
			for (const bytes of ready.splice(0)) {
				size += bytes.length;
				if (size > entry.uncompressedSize) throw refusal('damaged_archive');
				checksum = crc32.buf(bytes, checksum);
				await onBytes(bytes).catch((error) => Promise.reject((stoppedBy = error)));
			}
		}
	}

	try {
		const options = { password, passThrough: 'compressed', useWebWorkers: false };
		await entry.getData(new WritableStream({ write }), options);
		// AES has its own check, and then leaves the checksum out.
		if (size !== entry.uncompressedSize || (entry.crc32 && entry.crc32 !== checksum >>> 0)) throw refusal('damaged_archive');
	} catch ({ message }) {
		if (stoppedBy) throw stoppedBy;
		if (message === ERR_INVALID_PASSWORD) throw refusal('wrong_password');
		if (message === ERR_UNSUPPORTED_ENCRYPTION) throw refusal('unusual_zip');
		// The older encryption lets one wrong password in 256 through, which then looks like damage.
		throw refusal(entry.encrypted && entry.zipCrypto ? 'password_or_damage' : 'damaged_archive');
	}
}

/** The files in a zip, as `{ name, size, isLocked, stream(onBytes, password) }`. Nothing is unpacked yet. */
export async function filesInZip({ size, bytes }, pace) {
	const { ZipReader } = await import('./libraries.js');
	const readUint8Array = async (offset, length) => bytes(offset, Math.max(0, Math.min(length, size - offset)));
	const entries = new ZipReader({ size, readUint8Array }).getEntriesGenerator();
	const next = () => entries.next().catch(() => Promise.reject(refusal('damaged_archive')));

	const files = [];
	for (let step = await next(); !step.done; step = await next()) {
		const entry = step.value;
		if (files.length === FILE_LIMITS.filesInZip) throw refusal('too_many_files');
		await pace(0);
		if (entry.directory || /(?:^|\/)(?:__MACOSX\/|\.DS_Store$)/.test(entry.filename)) continue;
		files.push({
			name: entry.filename,
			size: entry.uncompressedSize,
			isLocked: entry.encrypted,
			stream: (onBytes, password) => unpack(entry, password, onBytes),
		});
	}
	return files;
}

/** The bytes of each of some files in a zip. Their stated sizes are checked first, and held to. */
export async function unpackAll(files, { password, pace }) {
	const total = files.reduce((sum, { size }) => sum + size, 0);
	if (total > MOST_BYTES) throw refusal('unpacks_too_large');
	const contents = [];
	let done = 0;
	for (const { size, stream } of files) {
		const content = new Uint8Array(size);
		const start = done;
		await stream(async (bytes) => {
			content.set(bytes, done - start);
			await pace((done += bytes.length) / total);
		}, password);
		contents.push(content);
	}
	return contents;
}
