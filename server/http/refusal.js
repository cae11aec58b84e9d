/** An error whose message is written for her. It is sent as `{ error, message, ...details }`. */
export class Refusal extends Error {
	constructor(statusCode, code, message, details = {}) {
		super(message);
		Object.assign(this, { statusCode, code, details });
	}
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Please sign in again.');

export const accountDeleted = () => new Refusal(410, 'account_deleted', 'This account has been deleted.');

export const busy = () => new Refusal(503, 'busy', 'That is taking too long just now. Please try again.');
