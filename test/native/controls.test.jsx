import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Toaster } from '@/components/ui/toaster';
import { showToast } from '@/lib/toast';
import { launchApp, openTab, press, signInWith } from '@/test/native/support/phone';
import { setClock, wait } from '@/test/native/support/time';

test('a double tap on Hot flash logs one, and a later tap logs another', async () => {
	const diary = await signInWith();
	launchApp();
	const tile = await screen.findByRole('button', { name: /^Log hot flash/ });
	for (const timestamp of [1000, 1150, 2000])
		fireEvent.press(tile, { nativeEvent: { pageX: 70, pageY: 500, timestamp } });
	await screen.findByLabelText('Log hot flash, 2 logged today');
	expect(await diary.read('episodes')).toHaveLength(2);
});

test('live text is a live region on Android, and is announced on iOS', async () => {
	setClock('2026-11-10T08:00:00Z', 'Europe/Berlin');
	await signInWith();
	launchApp('/add-episodes/2026-11-08');
	await press('More times');
	const count = await screen.findByText('2 times');
	if (Platform.OS === 'ios')
		expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2 times');
	else expect(count.props.accessibilityLiveRegion).toBe('polite');
});

test('a toast moves clear of the keyboard', async () => {
	const keyboardTop = 500;
	const moveKeyboard = (event) =>
		DeviceEventEmitter.emit(event, { endCoordinates: { screenY: keyboardTop } });
	const lowerEdge = () => StyleSheet.flatten(screen.root.props.style).height;
	jest.useFakeTimers();
	render(
		<SafeAreaInsetsContext value={{ top: 24, bottom: 24 }}>
			<Toaster />
		</SafeAreaInsetsContext>,
	);
	await wait(0);
	await act(async () => showToast('Saved'));
	fireEvent(screen.getByText('Saved'), 'layout', { nativeEvent: { layout: { height: 56 } } });
	await wait(250);
	expect(lowerEdge()).toBeGreaterThan(keyboardTop);
	await act(async () => moveKeyboard('keyboardDidShow'));
	await wait(250);
	expect(lowerEdge()).toBeLessThanOrEqual(keyboardTop);
	await act(async () => moveKeyboard('keyboardDidHide'));
});

test('Back from See Plus returns to Patterns, also after she has been to More', async () => {
	await signInWith();
	launchApp();
	await openTab('More');
	await openTab('Patterns');
	await press(/^30 days/, 'tab');
	await press('See Plus');
	await screen.findByText('Free for good');
	if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
	else await press('Back');
	expect(screen).toHavePathname('/patterns');
});
