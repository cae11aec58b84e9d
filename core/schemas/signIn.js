import * as z from 'zod';

const EMAIL_ERROR = 'Enter an email address, like name@example.com.';
const CODE_ERROR = 'Enter the 6 digits from the email.';
const LONG_CODE_ERROR = 'The long code has 16 digits. Check it against the email.';

/** The most that a phone may tell the server of itself in one call. */
export const MOST_HELD = { accounts: 50, proofs: 10 };

// Unicode gives each script's digits in an unbroken run from 0 to 9.
function digitValue(digit) {
	let before = 0;
	while (/\p{Nd}/u.test(String.fromCodePoint(digit.codePointAt(0) - before - 1))) before += 1;
	return before % 10;
}

/** Digits of any script as 0 to 9, without the spaces, dashes and direction marks that come with a paste. */
const plainDigits = (text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, '').replace(/\p{Nd}/gu, digitValue);

const codeField = z
	.string(CODE_ERROR)
	.max(100, { abort: true })
	.overwrite(plainDigits)
	.regex(/^(\d{6}|\d{16})$/, {
		error: ({ input }) => (/^\d{11}/.test(input) ? LONG_CODE_ERROR : CODE_ERROR),
	});

const proofsField = z.array(z.string().max(4000)).max(MOST_HELD.proofs);

export const codeRequestSchema = z.object({
	email: z.string(EMAIL_ERROR).trim().toLowerCase().max(254, { abort: true }).regex(z.regexes.email),
});

export const codeAnswerSchema = codeRequestSchema.extend({
	code: codeField,
	deviceName: z
		.string('A device’s name is one line of up to 60 characters.')
		.max(60)
		.refine((name) => !/\p{Cc}/u.test(name))
		.optional(),
	heldAccounts: z.array(z.uuid()).max(MOST_HELD.accounts).optional(),
	proofs: proofsField.optional(),
});

export const proofsSchema = z.object({ proofs: proofsField });

export const emailChangeSchema = codeRequestSchema.extend({ currentCode: codeField, newCode: codeField });
