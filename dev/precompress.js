import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE = /\.(css|html|js|ttf)$/;

const ENCODERS = {
	gz: (bytes) => promisify(gzip)(bytes, { level: constants.Z_BEST_COMPRESSION }),
	// The two higher qualities take many times as long, on every build.
	br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
};

/** Writes the .gz and .br siblings that the server sends in place of a build's files. */
export async function precompress(folder) {
	const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
	await Promise.all(
		names.map(async (name) => {
			const file = path.join(folder, name);
			for (const [extension, encode] of Object.entries(ENCODERS))
				await writeFile(`${file}.${extension}`, await encode(await readFile(file)));
		}),
	);
}
