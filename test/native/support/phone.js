import { profileSchema } from '@evenkeel/core/schemas/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { signedInAccount } from '@/device/signedInAccount';
import { storage } from '@/device/storage';
import { session } from '@/services/account/session';
import { queryClient } from '@/services/queryClient';
import { openDiary } from '@/store/openDiary';
import { network } from '@/test/native/support/fakeNetwork';
import { afterOnboarding } from '@/test/support/records';

export const USER_ID = 'her';

function forgetSession() {
	session.getState().account?.sync.stop();
	session.setState(session.getInitialState());
	queryClient.clear();
}

afterEach(async () => {
	forgetSession();
	network.connectTo(null);
	await AsyncStorage.clear();
});

/** Leaves the phone as a sign-in and a sync of `records` would, and resolves to her diary on disk. */
export async function signInWith({ user: changes, ...records } = {}) {
	const { user, symptomDefs } = afterOnboarding();
	const account = {
		id: USER_ID,
		email: 'her@example.com',
		createdAt: user.updatedAt,
		tier: 'free',
		plusExpiresAt: null,
		reportCredits: 0,
	};
	const diary = await openDiary({ storage, userId: USER_ID });
	await diary.receive({
		user: { ...account, ...profileSchema.parse(user), ...changes },
		symptomDefs,
		...records,
	});
	await diary.moveCursor({ since: '0', more: false });
	await signedInAccount.save(USER_ID);
	return diary;
}

export const launchApp = (initialUrl = '/') => renderRouter('./app', { initialUrl });

/** Ends the app, as swiping it away does. What it stored stays. */
export function closeApp() {
	screen.unmount();
	forgetSession();
}

export async function press(name, role = 'button') {
	fireEvent.press(await screen.findByRole(role, { name }));
}

export const openTab = (name) =>
	Platform.OS === 'ios' ? press(new RegExp(`^${name}, tab`)) : press(name, 'tab');
