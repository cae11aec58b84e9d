import AsyncStorage from '@react-native-async-storage/async-storage';
import { createLocks } from '@/device/locks';

export const storage = {
	getItem: (key) => AsyncStorage.getItem(key),
	setItem: (key, value) => AsyncStorage.setItem(key, value),
	removeItem: (key) => AsyncStorage.removeItem(key),
	multiRemove: (keys) => AsyncStorage.multiRemove(keys),
	getAllKeys: () => AsyncStorage.getAllKeys(),
	exclusive: createLocks(),
	// A phone never evicts an app's storage.
	persist() {},
	// A phone has no other tabs.
	onChangeElsewhere: () => () => {},
};
