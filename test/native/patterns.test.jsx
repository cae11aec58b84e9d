import { addDays, localDate } from '@evenkeel/core/dates';
import { fireEvent, screen } from 'expo-router/testing-library';
import { bleedFrom, daysEnding, LATE_WEEK } from '@/core/patterns/__tests__/diaries';
import { launchApp, press, signInWith } from '@/test/native/support/phone';

const today = () => localDate(Date.now(), 'UTC');

test('Today shows the heads-up and a pattern, which opens its days', async () => {
	await signInWith({ checkIns: daysEnding(LATE_WEEK, today()) });
	launchApp();
	await screen.findByText('A gentle heads-up');
	await press(/Rough nights often came after late evenings/);
	expect(await screen.findByText('A late evening, then a rough night')).toBeTruthy();
});

test('Patterns describes the week, and locks the longer windows', async () => {
	await signInWith({ checkIns: daysEnding(LATE_WEEK, today()) });
	launchApp('/patterns');
	await screen.findByText('Sleep was rough on 5 of 7 nights.');
	await press('90 days, needs Plus', 'tab');
	expect(await screen.findByText('See 90 days with Plus')).toBeTruthy();
});

test('a treatment is added, and closing the form first asks about her changes', async () => {
	const diary = await signInWith();
	launchApp('/more/treatments');
	await press('Add a treatment');
	fireEvent.changeText(await screen.findByLabelText('Name'), 'Magnesium');
	await press('Supplement', 'radio');
	await press(/^Started on/);
	await press(/ 1$/, 'radio');
	await press('Close');
	await press('Cancel');
	await press('Save');
	await screen.findByText('Not enough to compare');
	expect(await diary.read('treatments')).toMatchObject([
		{ name: 'Magnesium', kind: 'supplement', dose: null, startDate: `${today().slice(0, 8)}01` },
	]);
});

test('bleeding after menopause brings the doctor card, which leads to her periods', async () => {
	await signInWith({ user: { stage: 'post_menopause' }, checkIns: bleedFrom(addDays(today(), -4)) });
	launchApp();
	await press('See the days');
	expect(await screen.findByText('4 days ago')).toBeTruthy();
});

test('medical context is saved from About you', async () => {
	const diary = await signInWith();
	launchApp('/more/about-you');
	await press('Blood clots', 'checkbox');
	await screen.findByRole('checkbox', { name: 'Blood clots', checked: true });
	expect(await diary.read('user')).toMatchObject([{ medicalContext: ['bloodClots'] }]);
});
