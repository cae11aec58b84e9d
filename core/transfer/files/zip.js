import { FILE_LIMITS, MOST_BYTES, refusal } from '../refusals.js';

// Hermes has no Worker or DecompressionStream, so every platform unpacks in JavaScript, a small chunk at a time.
const SETTINGS = { useWebWorkers: false, useCompressionStream: false, chunkSize: 8 * 1024 };

async function unpack(entry, password, onBytes) {
	const zip = await import('./libraries.js');
	let [size, stoppedBy] = [0, undefined];

	function write(bytes) {
		size += bytes.length;
		if (size > entry.uncompressedSize) throw refusal('damaged_archive');
		return onBytes(bytes).catch((error) => Promise.reject((stoppedBy = error)));
	}

	try {
		await entry.getData(new WritableStream({ write }), { password, checkSignature: true });
	} catch ({ message }) {
		if (stoppedBy) throw stoppedBy;
		if (message === zip.ERR_INVALID_PASSWORD) throw refusal('wrong_password');
		if ([zip.ERR_UNSUPPORTED_ENCRYPTION, zip.ERR_UNSUPPORTED_COMPRESSION].includes(message)) throw refusal('unusual_zip');
		// The older encryption lets one wrong password in 256 through, which then looks like damage.
		throw refusal(entry.encrypted && entry.zipCrypto ? 'password_or_damage' : 'damaged_archive');
	}
	if (size < entry.uncompressedSize) throw refusal('damaged_archive');
}

/** The files in a zip, as `{ name, size, isLocked, stream(onBytes, password) }`. Nothing is unpacked yet. */
export async function filesInZip({ size, bytes }, pace) {
	const { configure, Reader, ZipReader } = await import('./libraries.js');
	configure(SETTINGS);
	const readUint8Array = async (offset, length) =>
		offset < size && length > 0 ? bytes(offset, Math.min(length, size - offset)) : new Uint8Array();
	const entries = new ZipReader(Object.assign(new Reader(), { size, readUint8Array })).getEntriesGenerator();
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
