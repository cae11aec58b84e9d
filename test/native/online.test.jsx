import { DAY_MS } from '@evenkeel/core/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { deviceName } from '@/device/deviceName';
import { session } from '@/services/account/session';
import { network } from '@/test/native/support/fakeNetwork';
import { closeApp, launchApp, press } from '@/test/native/support/phone';
import { finishCalls, startServer } from '@/test/native/support/server';
import { checkIn, finishOnboarding } from '@/test/native/support/steps';
import { moveApp, setClock, wait } from '@/test/native/support/time';

const NOW = '2026-11-10T15:00:00Z';
const QUESTION = 'Is black cohosh safe?';

let server;

beforeAll(async () => {
	server = await startServer(NOW);
});

afterAll(() => server.close());

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function open(route) {
	await act(async () => router.navigate(route));
	await finishCalls();
}

async function signIn() {
	const code = server.nextCode();
	launchApp();
	await type('Email', 'her@example.com');
	await press('Email me a code');
	await finishCalls();
	await type('Code', await code);
	await press('Sign in');
	await finishCalls();
}

test('she signs in, checks in offline, syncs and asks, and a new phone gets it all', async () => {
	setClock(NOW);
	network.connectTo(server.url);
	await signIn();

	await act(async () => network.connectTo(null));
	await finishOnboarding();
	await checkIn();
	await open('/more/sync');
	await screen.findByText(/changes are waiting/);
	await act(async () => network.connectTo(server.url));
	await finishCalls();
	await screen.findByText('Up to date');

	// Android can say that a network was lost when another is already up.
	await open('/ask');
	await act(async () => network.report({ type: 'NONE', isConnected: false }));
	await wait(3000);
	await finishCalls();
	await type('Your question', QUESTION);
	await press('Send');
	await finishCalls();
	await screen.findAllByText(/liver/);

	closeApp();
	await AsyncStorage.clear();
	await signIn();
	await screen.findByText('Check-in done');
	const { diary } = session.getState().account;
	expect(await diary.read('checkIns')).toMatchObject([{ date: '2026-11-10', sleepQuality: 2, mood: 4 }]);
	await open('/ask');
	await screen.findAllByText(QUESTION);
	await open('/more/devices');
	expect(await screen.findAllByText(deviceName())).toHaveLength(2);

	await open('/privacy');
	await screen.findByText(/write to hello@evenkeel\.test/);
	await screen.findByText(/Each backup is deleted within 30 days/);
	await press('Close');

	await open('/more/sync');
	await screen.findByText('Up to date');
	jest.setSystemTime(Date.now() + DAY_MS);
	await moveApp('active');
	await finishCalls();
	await screen.findByText('Check your phone’s date');
	expect(screen.queryByText('Up to date')).toBeNull();
});
