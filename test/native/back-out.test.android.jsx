import { authenticateAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { privacyChoices } from '@/device/privacyChoices';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';

jest.mock('@/api/auth', () => ({ ...jest.requireActual('@/api/auth'), requestCode: async () => ({}) }));

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button leads from the code to her email address', async () => {
	launchApp();
	fireEvent.changeText(await screen.findByLabelText('Email'), 'her@example.com');
	await press('Email me a code');
	await screen.findByText('Check your email');
	await pressBack();
	expect(screen.getByDisplayValue('her@example.com')).toBeTruthy();
});

test('the back button leaves a locked app, and closes nothing behind the lock', async () => {
	const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
	authenticateAsync.mockResolvedValueOnce({ success: false });
	await signInWith();
	await privacyChoices.save(USER_ID, { lockKey: 'phone' });
	launchApp('/more/export');
	await screen.findByText('Evenkeel is locked');
	await pressBack();
	expect(exitApp).toHaveBeenCalledTimes(1);
	await press('Unlock');
	expect(await screen.findByText('Full backup')).toBeTruthy();
});
