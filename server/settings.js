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
	HOST: z.string().default('127.0.0.1'),
	PORT: z.coerce.number(needed('a port number')).int().min(0).max(65_535).default(4000),
	TRUST_PROXY: commaList.default(['loopback']),
	WEB_ROOT: z.string().optional(),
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
