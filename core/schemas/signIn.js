import * as z from 'zod';

const EMAIL_ERROR = 'Enter an email address, like name@example.com.';
const CODE_ERROR = 'Enter the 6 digits from the email.';

export const codeRequestSchema = z.object({
	email: z.string(EMAIL_ERROR).trim().toLowerCase().max(254, { abort: true }).regex(z.regexes.email),
});

export const codeAnswerSchema = codeRequestSchema.extend({
	code: z
		.string(CODE_ERROR)
		.trim()
		.regex(/^\d{6}$/),
});
