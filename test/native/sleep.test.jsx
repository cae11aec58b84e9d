import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { healthStore } from '@/test/native/support/fakeHealthStore';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { moveApp, setClock, wait } from '@/test/native/support/time';
import { aCheckIn } from '@/test/support/records';

const CHECK_IN = '/check-in/2026-11-10';
const NOTICE = 'Sleep is not being read on this phone';
const LINKED = { user: { healthLinkOn: true } };

const instant = (time) => `2026-11-${time > '12:00' ? '09' : '10'}T${time}:00Z`;
const between = (start, end, stage) => ({ start: instant(start), end: instant(end), stage });

beforeEach(() => {
	setClock('2026-11-10T08:00:00Z');
	healthStore.reset({ status: 'granted', sessions: [between('23:00', '06:30'), between('23:10', '06:20')] });
});

async function saveCheckIn(diary) {
	for (const name of ['Next', 'Next', 'Save']) await press(name);
	await screen.findByText('Check-in done');
	const { sleepHours, sleepSource } = (await diary.read('checkIns')).at(-1);
	return [sleepHours, sleepSource];
}

const linkSwitch = () => screen.findByLabelText(/^Sleep from/);
const isLinked = async (diary) => (await diary.read('user'))[0].healthLinkOn;

test('acceptance check 10: 7.5 hours in the health store prefill the check-in, with the source health', async () => {
	const diary = await signInWith(LINKED);
	launchApp(CHECK_IN);
	await screen.findByText('7.5 hours');
	expect(await diary.local.get('draft:2026-11-10')).toBeNull();
	expect(await saveCheckIn(diary)).toEqual([7.5, 'health']);
});

test('only the stages in which she was asleep count', async () => {
	const stages = [
		between('21:30', '22:30', 'inBed'),
		between('22:30', '01:00', 'light'),
		between('01:00', '02:30', 'deep'),
		between('02:30', '03:30', 'awake'),
		between('03:30', '06:30', 'rem'),
	];
	healthStore.sessions = [{ ...between('21:30', '06:30'), stages }];
	await signInWith(LINKED);
	launchApp(CHECK_IN);
	expect(await screen.findByText('7 hours')).toBeTruthy();
});

test.each([
	['Fewer hours', 7],
	['Clear hours', null],
])('"%s" overrides the imported sleep, also after she closes the check-in', async (button, hours) => {
	const diary = await signInWith(LINKED);
	launchApp(CHECK_IN);
	await screen.findByText('7.5 hours');
	await press(button);
	await press('Close');
	await wait(1000);
	await press('Check in');
	await wait(100);
	expect(await saveCheckIn(diary)).toEqual([hours, 'manual']);
});

test('"Same as yesterday" shows and saves the hours of its own night', async () => {
	const diary = await signInWith({ ...LINKED, checkIns: [aCheckIn('2026-11-09', { sleepHours: 4 })] });
	launchApp(`${CHECK_IN}?repeat=1`);
	await screen.findByText('7.5 hours asleep, from your health data.');
	await press('Back');
	await press('Back');
	expect(await saveCheckIn(diary)).toEqual([7.5, 'health']);
});

test.each([
	['the link is off', {}, 'granted', null],
	['the permission was revoked', LINKED, 'denied', null],
	['this phone was never asked', LINKED, 'undetermined', null],
	[
		'the day is already saved',
		{ ...LINKED, checkIns: [aCheckIn('2026-11-10', { sleepHours: 5 })] },
		'granted',
		5,
	],
])('nothing is prefilled when %s', async (name, records, status, hours) => {
	healthStore.status = status;
	const diary = await signInWith(records);
	launchApp(CHECK_IN);
	await screen.findByText('How did you sleep?');
	await wait(100);
	expect(screen.queryByRole('alert')).toBeNull();
	expect(await saveCheckIn(diary)).toEqual([hours, 'manual']);
});

test('the link turns on when she allows it, and off again', async () => {
	healthStore.status = 'undetermined';
	const diary = await signInWith();
	launchApp('/more/settings');
	for (const isOn of [true, false]) {
		fireEvent(await linkSwitch(), 'valueChange', isOn);
		await wait(100);
		expect(await isLinked(diary)).toBe(isOn);
		expect(screen.queryByText(NOTICE)).toBeNull();
	}
});

test('when she denies it, the switch stays off with an explanation', async () => {
	Object.assign(healthStore, { status: 'undetermined', answer: 'denied' });
	const diary = await signInWith();
	launchApp('/more/settings');
	fireEvent(await linkSwitch(), 'valueChange', true);
	await screen.findByText(NOTICE);
	expect(await isLinked(diary)).toBe(false);
});

test('a revoked permission shows a notice in Settings, and leaves the link on for her other phones', async () => {
	const diary = await signInWith(LINKED);
	launchApp('/more/settings');
	await linkSwitch();
	await wait(100);
	healthStore.status = 'denied';
	await moveApp('active');
	await screen.findByText(NOTICE);
	expect(await isLinked(diary)).toBe(true);

	healthStore.status = 'granted';
	await moveApp('active');
	await waitFor(() => expect(screen.queryAllByText(NOTICE).length).toBe(0));
});

test('a phone without a health store says so', async () => {
	healthStore.isInstalled = false;
	await signInWith();
	launchApp('/more/settings');
	expect(await screen.findByText(/is not available here/)).toBeTruthy();
});
