import { addDays } from '@evenkeel/core/dates';
import { scheduled } from '@evenkeel/core/treatments/__tests__/regimen';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { endSession } from '@/services/account/endSession';
import { session } from '@/services/account/session';
import { notificationCentre } from '@/test/native/support/fakeNotifications';
import { closeApp, launchApp, press, signInWith } from '@/test/native/support/phone';
import { moveApp, setClock, settle } from '@/test/native/support/time';
import { aCheckIn } from '@/test/support/records';

const REMINDER = 'Your check-in is ready when you are.';
const HEADS_UP = 'There is a heads-up for you on Today.';
const AT_EIGHT = { reminderTime: '20:00' };

// A late evening every day, and a rough night after most of them.
const LATE_WEEK = [4, 2, 2, 4, 2, 2, 2].map((sleepQuality, day) =>
	aCheckIn(addDays('2026-11-04', day), { sleepQuality, lateEvening: true }),
);

beforeEach(() => {
	setClock('2026-11-10T15:00:00Z');
	notificationCentre.reset({ status: 'granted' });
});

async function open(records, route) {
	const diary = await signInWith(records);
	launchApp(route);
	await screen.findAllByRole('button');
	await settle();
	return diary;
}

async function changeTime(reminderTime) {
	await act(() => session.getState().account.diary.updateProfile({ reminderTime }));
	await settle();
}

const nextTwo = () =>
	notificationCentre
		.list()
		.slice(0, 2)
		.map(({ at, text }) => [at.slice(0, 16), text]);

async function switchReminderOn() {
	fireEvent(await screen.findByLabelText('Daily reminder'), 'valueChange', true);
	await settle();
}

test('picking a time asks for permission, and sets two months of reminders', async () => {
	notificationCentre.reset();
	await open({}, '/more/settings');
	expect(notificationCentre.timesAsked).toBe(0);
	await switchReminderOn();
	expect(notificationCentre.timesAsked).toBe(1);
	expect(nextTwo()).toEqual([
		['2026-11-10T20:00', REMINDER],
		['2026-11-11T20:00', REMINDER],
	]);
	expect(notificationCentre.list()).toHaveLength(60);
});

test('a refusal is explained and keeps her time, and reminders start once she allows them', async () => {
	notificationCentre.reset({ answer: 'denied' });
	const diary = await open({}, '/more/settings');
	await switchReminderOn();
	await screen.findByText('Open phone settings');
	expect(await diary.read('user')).toMatchObject([AT_EIGHT]);
	expect(notificationCentre.list()).toEqual([]);

	notificationCentre.status = 'granted';
	await moveApp('active');
	await settle();
	expect(notificationCentre.list()).toHaveLength(60);
	expect(screen.queryByText('No reminders on this phone')).toBeNull();
});

test('a new phone asks once for the reminder that she set on another', async () => {
	notificationCentre.reset({ answer: 'undetermined' });
	await open({ user: AT_EIGHT });
	await changeTime(null);
	await changeTime('21:00');
	expect(notificationCentre.timesAsked).toBe(1);
});

test("checking in drops that day's reminder and keeps the next", async () => {
	await open({ user: AT_EIGHT });
	for (const name of ['Check in', 'Next', 'Next', 'Save']) await press(name);
	await settle();
	expect(nextTwo()).toEqual([
		['2026-11-11T20:00', REMINDER],
		['2026-11-12T20:00', REMINDER],
	]);
});

test('the heads-up and the reminders move with her time, and end when she turns them off', async () => {
	await open({ user: AT_EIGHT, checkIns: LATE_WEEK });
	await changeTime('21:30');
	expect(nextTwo()).toEqual([
		['2026-11-10T21:30', HEADS_UP],
		['2026-11-11T21:30', REMINDER],
	]);
	await changeTime('08:00');
	expect(nextTwo()).toEqual([
		['2026-11-11T08:00', HEADS_UP],
		['2026-11-12T08:00', REMINDER],
	]);
	await changeTime(null);
	expect(notificationCentre.list()).toEqual([]);
});

test.each(['running', 'closed'])(
	"a reminder tapped after midnight, with the app %s, opens its own day's check-in",
	async (app) => {
		await open({ user: { reminderTime: '21:00' } });
		const [reminder] = notificationCentre.list();
		jest.setSystemTime(new Date('2026-11-11T00:20:00Z'));
		if (app === 'closed') {
			closeApp();
			notificationCentre.tap(reminder);
			launchApp();
		} else {
			await moveApp('active');
			act(() => notificationCentre.tap(reminder));
		}
		await screen.findByText('How did you sleep?');
		expect(screen.getByText('Tuesday, November 10')).toBeTruthy();
		expect(notificationCentre.lastResponse).toBeNull();
	},
);

test('a dose reminder is snoozed, covers only what is left, and its Taken button ticks that', async () => {
	const treatments = ['Progesterone', 'Gabapentin'].map((name) =>
		scheduled(name, { times: ['16:00'] }, { remind: true }),
	);
	const diary = await open({ treatments });
	expect(nextTwo()[0]).toEqual(['2026-11-10T16:00', '2 things on your list are due.']);

	jest.setSystemTime(new Date('2026-11-10T16:00:10Z'));
	act(() => notificationCentre.tap(notificationCentre.list()[0], 'Snooze'));
	await settle();
	await press(/^Taken: Gabapentin/);
	await settle();
	expect(nextTwo()[0]).toEqual(['2026-11-10T17:00', 'Something on your list is due.']);

	act(() => notificationCentre.tap(notificationCentre.list()[0], 'Taken'));
	await settle();
	expect(nextTwo()[0][0]).toBe('2026-11-11T16:00');
	expect(await diary.read('doses')).toMatchObject(Array(2).fill({ date: '2026-11-10', status: 'taken' }));
});

test('with the app closed, Snooze brings a dose back after midnight, and Taken ticks it on its own day', async () => {
	const treatments = [scheduled('Progesterone', { times: ['23:30'] }, { remind: true })];
	await open({ treatments });

	async function pressWhileClosed(button) {
		const [reminder] = notificationCentre.list();
		closeApp();
		jest.setSystemTime(new Date(reminder.at));
		notificationCentre.tap(reminder, button);
		launchApp();
		await screen.findAllByRole('button');
		await settle();
		expect(notificationCentre.dismissed.pop()).toBe(reminder.request.identifier);
	}

	await pressWhileClosed('Snooze');
	expect(nextTwo().map(([at]) => at)).toEqual(['2026-11-11T00:30', '2026-11-11T23:30']);
	await pressWhileClosed('Taken');
	expect(nextTwo()[0][0]).toBe('2026-11-11T23:30');
	expect(await session.getState().account.diary.read('doses')).toMatchObject([
		{ date: '2026-11-10', status: 'taken', takenOn: '2026-11-11', takenTime: '00:30' },
	]);
});

test('signing out cancels every notification', async () => {
	await open({ user: AT_EIGHT });
	expect(notificationCentre.list()).toHaveLength(60);
	await act(() => endSession({ erase: false }));
	await settle();
	expect(notificationCentre.list()).toEqual([]);
});
