import { storage } from '@/device/storage';

const KEY = 'evenkeel:account';

/** The id of the account that is signed in on this phone, or null. */
export const signedInAccount = {
	read: () => storage.getItem(KEY),
	save: (userId) => storage.setItem(KEY, userId),
	clear: () => storage.removeItem(KEY),
};
