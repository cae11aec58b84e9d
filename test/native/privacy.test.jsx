import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { files } from '@/device/files';
import { privacyChoices } from '@/device/privacyChoices';
import { storage } from '@/device/storage';
import { tokens } from '@/device/tokens';
import { failureMessage } from '@/lib/failureMessage';
import { endSession } from '@/services/account/endSession';
import { fileTexts } from '@/test/native/support/fakeFileSystem';
import { launchApp, press, signInWith, USER_ID } from '@/test/native/support/phone';

const DECLINED = { success: false, error: 'user_cancel' };
const listeners = new Set();

const moveApp = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));

async function flip(name, value) {
	const toggle = await screen.findByLabelText(name);
	await act(async () => fireEvent(toggle, 'valueChange', value));
}

async function launchLocked() {
	await signInWith();
	await privacyChoices.save(USER_ID, { lockKey: 'phone' });
	launchApp();
}

beforeEach(() => {
	jest.clearAllMocks();
	jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	});
});

test('with the lock on, nothing can be reached until she passes the phone’s check', async () => {
	authenticateAsync.mockResolvedValueOnce(DECLINED);
	await launchLocked();
	await screen.findByText('Evenkeel is locked');
	await screen.findByText('How are you today?', { includeHiddenElements: true });
	expect(screen.queryByText('How are you today?')).toBeNull();
	await press('Unlock');
	expect(await screen.findByText('How are you today?')).toBeTruthy();
});

test('leaving locks the app, and a passcode screen that she cancels does not come back by itself', async () => {
	await signInWith();
	launchApp('/more/settings');
	await waitFor(() => expect(screen.getByLabelText('App lock')).toBeEnabled());
	await flip('App lock', true);
	await screen.findByText(/Always on with the app lock/);

	let answer;
	authenticateAsync.mockClear().mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
	for (const state of ['background', 'active', 'background']) await moveApp(state);
	await act(async () => answer(DECLINED));
	await moveApp('active');
	expect(screen.getByText('Evenkeel is locked')).toBeTruthy();
	expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('the lock shows its own failure, and on iOS lies in the window above any share sheet', async () => {
	authenticateAsync.mockResolvedValueOnce(DECLINED).mockRejectedValueOnce(new Error('No prompt'));
	await launchLocked();
	await press('Unlock');
	await screen.findByText(failureMessage(new Error()));
	const overlays = screen.UNSAFE_queryAllByType(FullWindowOverlay);
	expect(overlays.map((overlay) => within(overlay).getByText('Evenkeel is locked'))).toHaveLength(
		Platform.OS === 'ios' ? 1 : 0,
	);
});

test('a phone whose passcode was removed does not shut her out', async () => {
	getEnrolledLevelAsync.mockResolvedValueOnce(0);
	await launchLocked();
	await screen.findByText('How are you today?');
	expect(authenticateAsync).not.toHaveBeenCalled();
});

test('the app switcher is covered until she switches that off', async () => {
	const [cover, uncover] = Platform.select({
		android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
		ios: [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync],
	});
	await signInWith();
	launchApp('/more/settings');
	await screen.findByLabelText('Hide in the app switcher');
	expect([cover.mock.calls.length, uncover.mock.calls.length]).toEqual([1, 0]);
	await flip('Hide in the app switcher', false);
	await waitFor(() => expect(uncover).toHaveBeenCalled());
	await press('How your data is kept');
	await screen.findByText('Who can see it');
});

test('the link that Health Connect sends opens the privacy page, also before she has an account', async () => {
	launchApp('/privacy');
	await screen.findByText('Who can see it');
	await press('Close');
	expect(await screen.findByText('Email me a code')).toBeTruthy();
});

test('deleting needs the typed word and the server, and then nothing stays on the phone', async () => {
	await signInWith();
	await privacyChoices.save(USER_ID, { isCoverOn: false });
	await tokens.save(USER_ID, { token: 'hers' });
	await files.shareText({ name: 'evenkeel.json', text: '{}' });
	launchApp('/more/delete-account');
	await press('Delete my account');
	expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
	fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete ');
	await press('Delete everything');
	await screen.findByText(/could not reach its server/);
	expect(await storage.getAllKeys()).not.toEqual([]);

	await act(() => endSession({ erase: true, endedBy: 'account_deleted' }));
	expect([await storage.getAllKeys(), [...fileTexts], await tokens.read(USER_ID)]).toEqual([[], [], {}]);
});
