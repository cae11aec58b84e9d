import { getLocales } from 'expo-localization';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from 'expo-router/testing-library';
import { signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { widget } from '@/device/widget';
import { widgetTaps } from '@/device/widgetTaps';
import { endSession } from '@/services/account/endSession';
import { collectWidgetTaps } from '@/services/widget/collectWidgetTaps';
import { openDiary } from '@/store/openDiary';
import { placeWidget } from '@/test/native/support/fakeLauncher';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';
import { moveApp, setClock, wait } from '@/test/native/support/time';

const BUTTONS = ['Hot flash', 'Anxiety'];
const TAPPED_AT = '2026-11-10T03:10:00.000Z';

let diary;
let home;

beforeEach(async () => {
	setClock(TAPPED_AT);
	diary = await signInWith();
	home = await placeWidget(widget.register);
});

afterEach(() => wait(2000));

async function start(click) {
	home.run(click);
	await wait(0);
}

const tap = (type) => start(home.clickOn(type));

async function collected() {
	await collectWidgetTaps(diary);
	return diary.read('episodes');
}

/** Lets `count` writes through, then refuses every one, as if the app had been killed. Returns the restart. */
function killAfterWrites(count) {
	let left = count;
	const spies = ['setItem', 'removeItem', 'multiRemove'].map((method) =>
		jest
			.spyOn(storage, method)
			.mockImplementation((...args) =>
				left-- > 0 ? AsyncStorage[method](...args) : Promise.reject(new Error('Killed')),
			),
	);
	return () => spies.forEach((spy) => spy.mockRestore());
}

test("acceptance check 3: a tap with the app closed and offline becomes an episode in today's calendar day", async () => {
	await tap('hot_flash');
	await wait(2000);

	setClock('2026-11-10T08:00:00Z');
	launchApp('/calendar');
	await press(/November 10.*1 episode/);
	expect(await screen.findByText(/3:10\sAM, from the widget/)).toBeTruthy();
	expect(await diary.outbox.list()).toMatchObject([
		{
			entity: 'episodes',
			record: { type: 'hot_flash', source: 'widget', at: TAPPED_AT, date: '2026-11-10' },
		},
	]);
	expect(await widgetTaps.list(USER_ID)).toEqual([]);
});

test('each button takes half of the widget', () => {
	expect(home.buttonWidths()).toEqual([111, 111]);
});

test('in Britain the button says hot flush', async () => {
	const [usual] = getLocales();
	getLocales.mockReturnValue([{ regionCode: 'GB' }]);
	await widget.redraw();
	await wait(0);
	getLocales.mockReturnValue([usual]);
	expect(home.texts()).toEqual(['Hot flush', 'Anxiety']);
});

test('three taps make three episodes, and each shows a tick for 2 seconds', async () => {
	for (const [type, ticked, pause] of [
		['hot_flash', ['Logged', 'Anxiety'], 0],
		['anxiety', ['Hot flash', 'Logged'], 60_000],
		['hot_flash', ['Logged', 'Anxiety'], 0],
	]) {
		await tap(type);
		await wait(1999);
		expect(home.texts()).toEqual(ticked);
		await wait(1);
		expect(home.texts()).toEqual(BUTTONS);
		await wait(pause);
	}
	expect((await collected()).map(({ type }) => type)).toEqual(['hot_flash', 'anxiety', 'hot_flash']);
});

test('an impatient repeat during a slow start is folded into the first tap', async () => {
	const clicks = [home.clickOn('hot_flash'), home.clickOn('hot_flash')];
	await wait(3000);
	clicks.forEach(home.run);
	await wait(5 * 60_000);
	await tap('hot_flash');
	expect(await collected()).toHaveLength(2);
});

test('while a tick shows, its own button is ignored and the other still logs', async () => {
	await tap('hot_flash');
	await wait(1000);
	await tap('hot_flash');
	await tap('anxiety');
	expect(home.texts()).toEqual(['Logged', 'Logged']);
	expect((await collected()).map(({ type }) => type)).toEqual(['hot_flash', 'anxiety']);
});

test('a tap keeps the date on which she made it, wherever she opens the app', async () => {
	setClock('2026-11-09T19:00:00Z', 'Pacific/Auckland');
	await tap('hot_flash');
	await wait(2000);
	setClock('2026-11-12T08:00:00Z', 'Europe/Berlin');
	expect(await collected()).toMatchObject([{ date: '2026-11-10' }]);
});

test.each([0, 1, 2, 3, 4])('a kill after %i writes neither loses nor doubles the tap', async (writes) => {
	const click = home.clickOn('hot_flash');
	const restart = killAfterWrites(writes);
	await start(click);
	await collectWidgetTaps(diary).catch(() => {});
	await wait(30_000);
	restart();

	// Android runs a task that was killed again.
	await start(click);
	diary = await openDiary({ storage, userId: USER_ID });
	expect(await collected()).toMatchObject([{ at: writes === 0 ? '2026-11-10T03:10:30.000Z' : TAPPED_AT }]);
	expect(await diary.outbox.list()).toHaveLength(1);
	expect(await widgetTaps.list(USER_ID)).toEqual([]);
});

test('a task that runs again does not bring back an episode that she deleted', async () => {
	const click = home.clickOn('anxiety');
	await start(click);
	await wait(2000);
	await diary.remove('episodes', await collected());
	await start(click);
	expect(await collected()).toEqual([]);
});

test('a button that the launcher has not redrawn still logs each later tap once', async () => {
	const click = home.clickOn('anxiety');
	for (let hour = 0; hour < 3; hour += 1) {
		await start(click);
		await wait(3000);
		await start(click);
		await wait(60 * 60_000);
	}
	expect(await collected()).toHaveLength(3);
});

test('a tap that cannot be stored says so, and shows no tick', async () => {
	const restore = killAfterWrites(0);
	await tap('hot_flash');
	restore();
	expect(home.texts()).toEqual(['Not saved', 'Anxiety']);
});

test('a tap while the app is open shows on Today at once', async () => {
	launchApp();
	await screen.findByText('Happening now?');
	await tap('hot_flash');
	expect(await screen.findByLabelText('Log hot flash, 1 logged today')).toBeTruthy();
});

test('both buttons work after every redraw, even if they are set up in one millisecond', async () => {
	const both = ['hot_flash', 'anxiety'];
	for (const redraw of [
		() => tap('hot_flash'),
		() => wait(2000),
		() => start({ widgetAction: 'WIDGET_RESIZED' }),
	]) {
		await redraw();
		expect(home.actions()).toEqual(both);
	}
	for (const type of both) await tap(type);
	expect(await collected()).toHaveLength(3);
});

test('TalkBack can read how each tap went', async () => {
	expect(home.labels()).toEqual(['Quick log', 'Log hot flash']);
	await tap('hot_flash');
	await tap('anxiety');
	expect(home.labels()).toEqual(['Anxiety: logged', 'Hot flash: logged']);
});

test('opening the app sets the buttons up again, since a force stop cancels them', async () => {
	launchApp('/calendar');
	await screen.findAllByRole('button');
	const before = home.clickOn('anxiety');
	await moveApp('active');
	await wait(0);
	expect(home.clickOn('anxiety')).not.toEqual(before);
});

test('signed out, the widget asks her to open the app, and a late tap stores nothing', async () => {
	launchApp();
	await screen.findByText('Happening now?');
	await tap('anxiety');
	await wait(2000);
	const click = home.clickOn('hot_flash');
	await act(() => endSession({ erase: true }));
	await wait(0);
	expect([home.texts(), home.actions()]).toEqual([['Open Evenkeel to sign in'], ['OPEN_APP']]);

	await start(click);
	expect(home.actions()).toEqual(['OPEN_APP']);
	expect(await storage.getAllKeys()).toEqual([]);
});

test('a waiting tap never reaches another account', async () => {
	await tap('hot_flash');
	await signedInAccount.save('someone-else');
	const other = await openDiary({ storage, userId: 'someone-else' });
	await collectWidgetTaps(other);
	expect(await other.read('episodes')).toEqual([]);
	expect(await collected()).toHaveLength(1);
});
