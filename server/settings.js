import { existsSync } from 'node:fs';
import addressParser from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { chatSettings } from './assistant/settings.js';
import { purchaseSettings } from './purchases/settings.js';

const needed = (what) => ({
	error: ({ input }) => (input === undefined ? `is missing. Set it to ${what}.` : `must be ${what}.`),
});

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const settingsSchema = z.object({
	DATABASE_URL: z
		.string(needed("PostgreSQL's address, like postgres://user:password@host/evenkeel"))
		.regex(/^postgres(ql)?:\/\//),
	SMTP_URL: z.url({
		protocol: /^smtps?$/,
		...needed("the SMTP server's address, like smtps://user:password@host"),
	}),
	MAIL_FROM: z
		.string(needed('the sender of sign-in emails, like Evenkeel <hello@example.com>'))
		.includes('@'),
	SECRET: z.string(needed('a random secret of 32 characters or more')).min(32),
	OPERATOR_NAME: z.string().optional(),
	OPERATOR_EMAIL: z.email(needed('an email address')).optional(),
	HOST: z.string().default('127.0.0.1'),
	PORT: z.coerce.number(needed('a port number')).int().min(0).max(65_535).default(4000),
	TRUST_PROXY: commaList.default(['loopback']),
	WEB_ROOT: z
		.string()
		.refine(
			(folder) => existsSync(`${folder}/index.html`),
			needed('a folder from `npm run build:web`, which holds index.html'),
		)
		.optional(),
	WEB_ORIGINS: commaList.default([]),
	DATABASE_POOL_SIZE: z.coerce.number(needed('a whole number above 0')).int().min(1).default(10),
	LOG_LEVEL: z.enum(['error', 'warn', 'info'], needed('error, warn or info')).default('info'),
	...chatSettings,
	...purchaseSettings,
});

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

/** The validated settings in an environment. An empty value counts as unset. The error names every problem. */
export function readSettings(environment) {
	const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
	const { data, error } = settingsSchema.safeParse(given);
	if (error) throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'));
	return data;
}

/** Who the privacy page names. Unless set apart, that is the sender of sign-in emails. */
export function operatorOf({ OPERATOR_NAME, OPERATOR_EMAIL, MAIL_FROM }) {
	const [sender] = addressParser(MAIL_FROM, { flatten: true });
	const email = OPERATOR_EMAIL ?? sender.address;
	return { name: OPERATOR_NAME ?? (sender.name || email.split('@')[1]), email };
}
