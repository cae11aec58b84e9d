import { localDate } from '@evenkeel/core/dates';
import { authenticateAsync } from 'expo-local-authentication';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { privacyChoices } from '@/device/privacyChoices';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';
import { aCheckIn } from '@/test/support/records';

jest.mock('@/api/auth', () => ({ ...jest.requireActual('@/api/auth'), requestCode: async () => ({}) }));

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('Back undoes one thing at a time: a sheet over a sheet, a step, a question, and then the edit', async () => {
	const today = localDate(Date.now(), 'UTC');
	const diary = await signInWith({ checkIns: [aCheckIn(today)] });
	launchApp();
	await press(/checked in/);
	await press('Edit check-in');
	await press('Very poor', 'radio');
	await press('Symptoms', 'tab');
	await press('Edit list');
	await screen.findByText('Your symptoms');

	for (const text of [
		'Any symptoms?',
		'How has your mood been?',
		'How did you sleep?',
		'Leave without saving?',
	]) {
		await pressBack();
		await screen.findByText(text);
	}
	await pressBack();
	expect(screen.queryByText('Leave without saving?')).toBeNull();
	await pressBack();
	await press('Discard changes');
	await screen.findByText('Edit check-in');
	expect(await diary.local.get(`draft:${today}`)).toBeNull();
	await pressBack();
	await screen.findByText('Check-in done');
	expect(await diary.read('checkIns')).toMatchObject([{ sleepQuality: 3 }]);
});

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
