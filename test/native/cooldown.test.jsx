import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { speech } from '@/test/native/support/fakeSpeech';
import { launchApp, press, signInWith } from '@/test/native/support/phone';
import { moveApp, setClock, wait } from '@/test/native/support/time';

const touches = [];
const wakeLocks = new Set();
Object.assign(globalThis.expo.modules, {
	ExpoHaptics: { impactAsync: async (strength) => void touches.push(strength) },
	ExpoKeepAwake: { activate: (tag) => wakeLocks.add(tag), deactivate: (tag) => wakeLocks.delete(tag) },
});

beforeEach(() => {
	setClock('2026-11-10T03:10:00Z');
	touches.length = 0;
	speech.reset();
});

async function startBreathing() {
	const diary = await signInWith();
	launchApp();
	for (const name of [/^Log hot flash/, 'Start cooldown', 'Start breathing']) await press(name);
	return diary;
}

async function breathe(seconds) {
	for (let passed = 0; passed < seconds; passed += 2) await wait(2000);
}

test('a whole cooldown gives a touch for each breath, keeps the screen awake and saves the rating', async () => {
	const diary = await startBreathing();
	expect(wakeLocks.size).toBe(1);
	await breathe(60);
	expect(touches).toEqual([...Array(6).fill(['medium', 'light']).flat(), 'heavy']);
	for (const name of ['Next', 'A little better', 'Done']) await press(name);
	await wait(1000);
	expect(await diary.read('episodes')).toMatchObject([{ cooldownCompleted: true, afterRating: 2 }]);
	expect(wakeLocks.size).toBe(0);
});

test('leaving the app pauses it, and the run so far is already on the episode', async () => {
	const diary = await startBreathing();
	await breathe(24);
	await moveApp('background');
	await wait(120_000);
	await moveApp('active');
	expect(screen.getByText('Paused')).toBeTruthy();
	expect(await diary.read('episodes')).toMatchObject([
		{ cooldownCompleted: false, cooldownCycles: 2, cooldownPauses: 1 },
	]);
	await press('Resume');
	expect(screen.getByText('Breath 3 of 6')).toBeTruthy();
});

test('the voice waits to be asked, is one on the phone, and stops for a call', async () => {
	await startBreathing();
	await breathe(10);
	expect(speech.said).toEqual([]);

	await press('Read it aloud', 'checkbox');
	await breathe(6);
	const voice = Platform.OS === 'ios' ? { language: 'en-US' } : { voice: 'en-us-x-iob-local' };
	expect(speech.said).toMatchObject([{ text: 'Breathe in', ...voice }, { text: 'Breathe out' }]);
	await moveApp('background');
	expect(speech.isSpeaking).toBe(false);
	await moveApp('active');
	expect(speech.said).toHaveLength(2);
});

test('a phone with no voice offers none, and the cooldown goes on in silence', async () => {
	speech.voices = [];
	await startBreathing();
	await breathe(12);
	expect(screen.getByText('Breath 2 of 6')).toBeTruthy();
	expect(screen.queryByText('Read it aloud')).toBeNull();
});
