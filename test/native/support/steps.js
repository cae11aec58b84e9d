import { fireEvent, screen } from 'expo-router/testing-library';
import { press } from '@/test/native/support/phone';

/** From the first question to Today, with a symptom of her own. */
export async function finishOnboarding() {
	await press(/^Perimenopause/, 'radio');
	await press('No', 'radio');
	await press('Next');
	fireEvent.changeText(await screen.findByLabelText('Something else'), 'Restless legs');
	await press('Next');
	await press('Start my diary');
	await screen.findByText('How are you today?');
}

/** From Today: poor sleep, a good mood and brain fog. */
export async function checkIn() {
	await press('Check in');
	await press('Poor', 'radio');
	await press('Next');
	await press('Good', 'radio');
	await press('Next');
	await press('Brain fog', 'checkbox');
	await press('Save');
	await screen.findByText('Check-in done');
}
