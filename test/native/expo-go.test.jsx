import { act, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

for (const name of ['AndroidWidget', 'HealthConnect', 'NitroModules']) delete NativeModules[name];

// Required only now, because the libraries look for their native modules as they load.
const { widget } = require('@/device/widget');
const { endSession } = require('@/services/account/endSession');
const { launchApp, signInWith } = require('@/test/native/support/phone');

test('without the native modules that Expo Go lacks, the app opens, says what is missing and signs out', async () => {
	widget.register();
	await signInWith({ user: { healthLinkOn: true } });
	launchApp('/more/settings');
	await screen.findByText(/is not available here/);
	expect(screen.getByText(/Only the Android app has it/)).toBeTruthy();
	await act(() => endSession({ erase: true }));
	expect(await screen.findByText('Email me a code')).toBeTruthy();
});
