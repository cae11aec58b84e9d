const MESSAGES = {
	unreadable: 'Part of your diary could not be read just now. Nothing has been changed or removed.',
	damaged: 'Part of your diary on this phone is damaged. Nothing has been changed or removed.',
	unwritable: 'This could not be saved. The phone may be out of space. Free some up and try again.',
	too_new: 'This diary was saved by a newer version of Evenkeel. Update the app to open it.',
	not_taken:
		'The server needs an update before it can take some of your changes. They are safe on this phone until then.',
	closed: 'You have been signed out. Sign in again to save this.',
};

/** A failure of the diary on this phone, with a message written for her. */
export class StoreError extends Error {
	constructor(code, { message = MESSAGES[code], cause } = {}) {
		super(message, { cause });
		this.code = code;
		this.isForHer = true;
	}
}
