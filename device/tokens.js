import * as SecureStore from 'expo-secure-store';

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const keyFor = (userId) => `evenkeel.tokens.${userId}`;

export const tokens = {
	usesCookie: false,
	read: async (userId) => JSON.parse(await SecureStore.getItemAsync(keyFor(userId), OPTIONS)) ?? {},
	save: (userId, { token, refreshToken }) =>
		SecureStore.setItemAsync(keyFor(userId), JSON.stringify({ token, refreshToken }), OPTIONS),
	clear: (userId) => SecureStore.deleteItemAsync(keyFor(userId), OPTIONS),
};
