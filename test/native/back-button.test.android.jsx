import { localDate } from '@evenkeel/core/dates';
import { act, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter } from 'react-native';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { aCheckIn } from '@/test/support/records';

const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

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
		pressBack();
		await screen.findByText(text);
	}
	pressBack();
	expect(screen.queryByText('Leave without saving?')).toBeNull();
	pressBack();
	await press('Discard changes');
	await screen.findByText('Edit check-in');
	expect(await diary.local.get(`draft:${today}`)).toBeNull();
	pressBack();
	await screen.findByText('Check-in done');
	expect(await diary.read('checkIns')).toMatchObject([{ sleepQuality: 3 }]);
});
