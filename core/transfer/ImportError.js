/** Why a whole file cannot be read, in words written for her. */
export class ImportError extends Error {
	constructor(code, message, details = {}) {
		super(message);
		Object.assign(this, { code, details, isForHer: true });
	}
}
