import { localDate } from '@evenkeel/core/dates';
import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { checkIn, finishOnboarding } from '@/test/native/support/steps';
import { setClock } from '@/test/native/support/time';
import { aCheckIn } from '@/test/support/records';

const today = () => localDate(Date.now(), 'UTC');

test('signed out, the app opens on Welcome and checks the address', async () => {
	launchApp();
	await press('Email me a code');
	expect(await screen.findByText(/Enter an email address/)).toBeTruthy();
});

test('onboarding leads to Today', async () => {
	const diary = await signInWith({ user: { stage: null }, symptomDefs: [] });
	launchApp();
	await finishOnboarding();
	expect(await diary.read('symptomDefs')).toHaveLength(7);
});

test('a check-in is saved offline and queued', async () => {
	const diary = await signInWith();
	launchApp();
	await checkIn();
	expect(await diary.outbox.list()).toMatchObject([{ record: { date: today(), sleepQuality: 2, mood: 4 } }]);
});

test('a day opens from the calendar, and its check-in is deleted after a confirmation', async () => {
	const diary = await signInWith({ checkIns: [aCheckIn(today())] });
	launchApp('/calendar');
	await press(/checked in/);
	await press('Delete check-in');
	await screen.findByText('Delete this check-in?');
	await press('Delete it');
	await screen.findByText('Add a check-in');
	expect(await diary.read('checkIns')).toEqual([]);
});

test('Settings shows her account and the version', async () => {
	await signInWith({ user: { reminderTime: '20:00' } });
	launchApp('/more/settings');
	expect(await screen.findByText('her@example.com')).toBeTruthy();
	expect(screen.getByText(/Evenkeel \d/)).toBeTruthy();
});

test('an episode is added to a past day at the time that she remembers', async () => {
	setClock('2026-11-10T08:00:00Z', 'Europe/Berlin');
	const diary = await signInWith();
	launchApp('/day/2026-11-08');
	await press('Add episodes');
	await press('Anxiety', 'radio');
	fireEvent(screen.getByLabelText('I remember the time'), 'valueChange', true);
	await press('Save');
	await screen.findByText('1 episode added');
	expect(await diary.read('episodes')).toMatchObject([
		{ type: 'anxiety', date: '2026-11-08', at: '2026-11-08T02:00:00.000Z' },
	]);
});
