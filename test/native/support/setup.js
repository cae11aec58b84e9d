process.env.API_URL = 'https://api.evenkeel.test';

require('./phoneRuntime');

// Only native modules are faked. Everything above them is the app's own code.
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// The router's test library would put this in place of Reanimated, which is empty on a phone.
jest.mock('react-native-reanimated/mock', () => ({}));

jest.mock('expo-constants', () => {
	const actual = jest.requireActual('expo-constants');
	return { ...actual, __esModule: true, default: { ...actual.default, expoConfig: require('@/app.config') } };
});

jest.mock('expo-localization', () => ({
	getCalendars: jest.fn(() => [{ timeZone: 'UTC', firstWeekday: 2 }]),
	getLocales: jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]),
}));

jest.mock('expo-secure-store', () => {
	const values = new Map();
	return {
		getItemAsync: async (key) => values.get(key) ?? null,
		setItemAsync: async (key, value) => void values.set(key, value),
		deleteItemAsync: async (key) => void values.delete(key),
	};
});

for (const picker of ['Date', 'Time', 'MaterialDate', 'MaterialTime']) {
	jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${picker}Picker`, () => ({
		open: jest.fn(),
		dismiss: jest.fn(),
	}));
}

// A view on a phone has this, and React Native's mock does not.
require('react-native').View.prototype.getBoundingClientRect = () => ({ top: 0, bottom: 0 });

require('./deviceFakes');
require('./privacyFakes');
require('./printFakes');
