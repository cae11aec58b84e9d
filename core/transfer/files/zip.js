import { FILE_LIMITS, MOST_BYTES, refusal } from '../refusals.js';

// Hermes has no Worker, WebAssembly or DecompressionStream, so fflate inflates for zip.js, on every platform.
const settingsWith = (Inflate) => ({
	useWebWorkers: false,
	useCompressionStream: false,
	// Deflate grows a thousandfold at most, so one chunk never becomes more than a few megabytes.
	chunkSize: 16 * 1024,
	DecompressionStreamZlib: function InflateStream(format) {
		if (format !== 'deflate-raw') throw refusal('unusual_zip');
		let inflater;
		return new TransformStream({
			start(controller) {
				inflater = new Inflate((bytes) => controller.enqueue(bytes));
			},
			transform: (packed) => inflater.push(packed),
			flush: () => inflater.push(new Uint8Array(), true),
		});
	},
});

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
	} catch (error) {
		const { message } = error;
		if (stoppedBy || error.isForHer) throw stoppedBy ?? error;
		if (message === zip.ERR_INVALID_PASSWORD) throw refusal('wrong_password');
		if ([zip.ERR_UNSUPPORTED_ENCRYPTION, zip.ERR_UNSUPPORTED_COMPRESSION].includes(message))
			throw refusal('unusual_zip');
		// The older encryption lets one wrong password in 256 through, which then looks like damage.
		throw refusal(entry.encrypted && entry.zipCrypto ? 'password_or_damage' : 'damaged_archive');
	}
	if (size < entry.uncompressedSize) throw refusal('damaged_archive');
}

/** The files in a zip, as `{ name, size, isLocked, stream(onBytes, password) }`. Nothing is unpacked yet. */
export async function filesInZip({ size, bytes }, pace) {
	const { configure, Inflate, Reader, ZipReader } = await import('./libraries.js');
	configure(settingsWith(Inflate));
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
