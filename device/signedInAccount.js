import { storage } from '@/device/storage';

const storedId = (key) => ({
	key,
	read: () => storage.getItem(key),
	save: (userId) => storage.setItem(key, userId),
	clear: () => storage.removeItem(key),
});

/** The id of the account that is signed in on this phone, or null. */
export const signedInAccount = storedId('evenkeel:account');

/** The account whose diary is being erased, so that a kill part-way leaves none of it behind. */
export const accountToErase = storedId('evenkeel:erasing');

/** The account that has signed out here, while the server has yet to hear of it. */
export const sessionToClose = storedId('evenkeel:signing-out');

/** Like `accountToErase`, for a diary that is to keep what it has not sent. */
export const accountToClear = storedId('evenkeel:clearing');
