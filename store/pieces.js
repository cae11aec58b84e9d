// Android cannot read a row over 2 MB. A character takes up to 3 bytes, so a piece stays under 750 kB.
const PIECE_LENGTH = 250_000;
const HEAD = /^pieces:([ab]):(\d{1,4})$/;

export const isPiece = (key) => /~[ab]\d+$/.test(key);

function cut(text) {
	const pieces = [];
	for (let start = 0, end; start < text.length; start = end) {
		end = start + PIECE_LENGTH;
		// Half an emoji would not survive the trip through UTF-8.
		if (text.codePointAt(end - 1) > 0xffff) end -= 1;
		pieces.push(text.slice(start, end));
	}
	return pieces;
}

function readHead(key, stored) {
	const [, side, length = 0] = HEAD.exec(stored) ?? [];
	return { side, pieceKeys: Array.from({ length }, (_, index) => `${key}~${side}${index}`) };
}

/** The text under a key, or null. */
export async function readText(storage, key) {
	const stored = await storage.getItem(key);
	const { side, pieceKeys } = readHead(key, stored);
	return side ? (await Promise.all(pieceKeys.map((piece) => storage.getItem(piece)))).join('') : stored;
}

/**
 * Stores text of any length, or removes it on null. Long text goes into pieces beside the old ones,
 * and one last write switches to them, so a kill leaves the old text or the new.
 */
export async function writeText(storage, key, text) {
	const old = readHead(key, await storage.getItem(key));
	if (text === null) {
		await storage.removeItem(key);
	} else if (text.length <= PIECE_LENGTH) {
		await storage.setItem(key, text);
	} else {
		const side = old.side === 'a' ? 'b' : 'a';
		const pieces = cut(text);
		for (const [index, piece] of pieces.entries()) await storage.setItem(`${key}~${side}${index}`, piece);
		await storage.setItem(key, `pieces:${side}:${pieces.length}`);
	}
	// The text is saved by now. Pieces that stay behind are never read.
	if (old.side) await storage.multiRemove(old.pieceKeys).catch(() => {});
}
