import { scheduled } from '@evenkeel/core/treatments/__tests__/regimen';
import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { notificationCentre } from '@/test/native/support/fakeNotifications';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { moveApp, setClock, settle } from '@/test/native/support/time';

const NOTICE = 'No reminders on this phone';
const treatment = scheduled('Progesterone', { times: ['22:00'] }, { remind: true });

async function returnWith(phoneSettings) {
	notificationCentre.reset({ status: 'granted', ...phoneSettings });
	await moveApp('active');
	await settle();
}

test.each([
	['/more/settings', 'daily', 'doses'],
	[`/treatment?id=${treatment.id}`, 'doses', 'daily'],
	['/more/treatments', 'doses', 'daily'],
])('%s says when Android has switched its reminders off', async (route, ownChannel, otherChannel) => {
	setClock('2026-11-10T15:00:00Z');
	notificationCentre.reset({ status: 'granted', mutedChannels: [ownChannel] });
	const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
	await signInWith({ user: { reminderTime: '20:00' }, treatments: [treatment] });
	launchApp(route);
	await press('Open phone settings');
	expect(openSettings).toHaveBeenCalledTimes(1);

	await returnWith({ mutedChannels: [otherChannel] });
	expect(screen.queryByText(NOTICE)).toBeNull();
	await returnWith({ isSwitchedOff: true });
	expect(screen.getByText(NOTICE)).toBeTruthy();
});
