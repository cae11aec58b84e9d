import { storage } from '@/device/storage';

const DEFAULTS = { lockKey: null, isCoverOn: true };

const keyFor = (userId) => `evenkeel:privacy:${userId}`;

/** How an account is shielded on this phone. `lockKey` is set while the app lock is on. */
export const privacyChoices = {
	read: async (userId) => ({ ...DEFAULTS, ...JSON.parse(await storage.getItem(keyFor(userId))) }),
	save: (userId, choices) => storage.setItem(keyFor(userId), JSON.stringify(choices)),
	clear: (userId) => storage.removeItem(keyFor(userId)),
};
