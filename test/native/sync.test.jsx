import { act, screen } from 'expo-router/testing-library';
import { storage } from '@/device/storage';
import { session } from '@/services/account/session';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';
import { aCheckIn } from '@/test/support/records';

const DAY = '2026-11-10';

test('Settings leads to a refused change, which she can queue again', async () => {
	await signInWith();
	launchApp('/more/settings');
	// A launch queues refused changes again, so this refusal comes after it.
	await screen.findByText('Nothing is waiting');
	const { diary } = session.getState().account;
	await act(async () => {
		await diary.save('checkIns', [aCheckIn(DAY)]);
		const rejected = [{ entity: 'checkIns', id: DAY, reason: 'Too early.' }];
		await diary.outbox.settle(await diary.outbox.list(), { rejected });
	});
	await press(/1 change needs a look/);
	await screen.findByText('Too early.');
	await press('Try again');
	expect(await screen.findByText('1 change is waiting')).toBeTruthy();
});

test('a saved note restored to a day without a check-in records nothing but the note', async () => {
	const { updatedAt } = aCheckIn(DAY);
	const diary = await signInWith({ savedNotes: [{ id: 'one', date: DAY, text: 'Woke at 3.', updatedAt }] });
	launchApp(`/day/${DAY}`);
	await press('Add to this day');
	await screen.findByText('Note restored');
	expect(await diary.read('checkIns')).toMatchObject([
		{ note: 'Woke at 3.', mood: null, period: null, tracked: [] },
	]);
	expect(await diary.read('savedNotes')).toEqual([]);
});

test('a damaged diary opens after a repair', async () => {
	await signInWith();
	await storage.setItem(`evenkeel:${USER_ID}:symptomDefs`, '{"cut');
	launchApp();
	await press('Repair my diary');
	expect(await screen.findByText('How are you today?')).toBeTruthy();
});
