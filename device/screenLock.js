import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Keyboard } from 'react-native';

const isAvailable = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

const ask = async (promptMessage) => (await authenticateAsync({ promptMessage })).success;

/** The phone's own check of her face, fingerprint or passcode. */
export const screenLock = {
	isAvailable,

	/** Resolves to the key for `confirm`, or to null if she did not pass. */
	enrol: async () => ((await ask('Turn on the app lock')) ? 'phone' : null),

	// Only someone who knew the passcode could remove it, and she must not be shut out afterwards.
	confirm: async () => !(await isAvailable()) || ask('Unlock Evenkeel'),

	/** Closes what would sit above the lock screen. */
	closeOverlays: () => Keyboard.dismiss(),
};
