import { storage } from '@/device/storage';

const KEY = 'evenkeel:awaited-code';

/** `{ email, at, reply }` while she is away reading her email, which is when a phone may close the app. */
export const awaitedCode = {
	read: async () => JSON.parse(await storage.getItem(KEY)),
	save: (value) => storage.setItem(KEY, JSON.stringify(value)),
	clear: () => storage.removeItem(KEY),
};
