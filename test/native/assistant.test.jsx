import { localDate } from '@evenkeel/core/dates';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { aCheckIn } from '@/test/support/records';

const today = () => localDate(Date.now(), 'UTC');

test('with no server, an urgent message gets the safety reply and keeps her text', async () => {
	await signInWith();
	launchApp('/ask');
	fireEvent.changeText(await screen.findByLabelText('Your question'), 'I have chest pain');
	await press('Send');
	expect(await screen.findByText(/Please call your emergency number now/)).toBeTruthy();
	expect(await screen.findByDisplayValue('I have chest pain')).toBeTruthy();
});

test('at the limit, urgent help still dials her country’s number', async () => {
	const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
	await signInWith({ chatUsage: [{ id: today(), date: today(), count: 5 }] });
	launchApp('/ask');
	await screen.findByText(/0 of 5 messages left today. Resets at/);
	await press('Get urgent help');
	await press('Australia', 'radio');
	await press(/Lifeline/);
	expect(openURL).toHaveBeenCalledWith('tel:131114');
});

test('she can see what her history would share', async () => {
	await signInWith({ checkIns: [aCheckIn(today(), { sleepHours: 7.5 })] });
	launchApp('/shared-history');
	expect(await screen.findByText('You slept about 7.5 hours a night.')).toBeTruthy();
});

test('the library opens a topic, then an answer with its sources', async () => {
	await signInWith();
	launchApp('/more/library');
	await press(/^Remedies and supplements/);
	await press(/^Is black cohosh safe/);
	expect(await screen.findByRole('link', { name: 'NIH LiverTox: Black Cohosh' })).toBeTruthy();
});
