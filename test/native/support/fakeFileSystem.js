/** Every file on the fake phone: its text, by its uri. */
export const fileTexts = new Map();

export const FileMode = { ReadOnly: 'r' };

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

export class Directory {
	constructor(...parts) {
		this.uri = uriOf(parts);
	}

	get exists() {
		return this.list().length > 0;
	}

	create() {}

	list() {
		return [...fileTexts.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
	}

	delete() {
		for (const file of this.list()) file.delete();
	}
}

export class File {
	constructor(...parts) {
		this.uri = uriOf(parts);
	}

	get exists() {
		return fileTexts.has(this.uri);
	}

	get size() {
		return Buffer.byteLength(fileTexts.get(this.uri) ?? '');
	}

	create() {
		if (this.exists) throw new Error(`${this.uri} already exists`);
		fileTexts.set(this.uri, '');
	}

	write(text) {
		fileTexts.set(this.uri, text);
	}

	async text() {
		if (!this.exists) throw new Error(`${this.uri} does not exist`);
		return fileTexts.get(this.uri);
	}

	open(mode) {
		if (mode !== FileMode.ReadOnly) throw new Error(`${this.uri} cannot be written to`);
		const content = Buffer.from(fileTexts.get(this.uri));
		return {
			offset: 0,
			readBytes(length) {
				return new Uint8Array(content.subarray(this.offset, (this.offset += length)));
			},
			close() {},
		};
	}

	async move(destination) {
		destination.write(fileTexts.get(this.uri) ?? '');
		fileTexts.delete(this.uri);
		this.uri = destination.uri;
	}

	delete() {
		if (!fileTexts.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
	}
}

export const Paths = { cache: new Directory('file:///cache'), document: new Directory('file:///documents') };
