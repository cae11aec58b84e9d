import { fireEvent, screen } from 'expo-router/testing-library';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { setClock } from '@/test/native/support/time';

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
