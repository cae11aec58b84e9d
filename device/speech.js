import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { phoneRegion } from '@/device/locale';

const UNHURRIED = 0.85;

// Browsers and Android also list voices that run on someone's server.
const isOnDevice = ({ identifier, localService }) =>
	localService !== false && !identifier.endsWith('-network');

/** An English voice on this device, her region's if it has one, or null. A browser with none never answers. */
export async function findVoice() {
	const voices = await getAvailableVoicesAsync().catch(() => []);
	const english = voices.filter((voice) => /^en(?![a-z])/.test(voice.language) && isOnDevice(voice));
	const hers = english.filter(({ language }) => language.slice(3) === phoneRegion());
	return hers.find(({ isDefault }) => isDefault) ?? hers[0] ?? english[0] ?? null;
}

// iOS lists joke voices too, so it is given the language and picks her usual one. Android misreads a language with a region.
const optionsFor = ({ identifier, language }) =>
	Platform.OS === 'ios' ? { language, useApplicationAudioSession: false } : { voice: identifier };

/** Starts to say some words. Returns the function that stops it. */
export function say(words, voice) {
	speak(words, { rate: UNHURRIED, ...optionsFor(voice) });
	return () => void stop().catch(() => {});
}
