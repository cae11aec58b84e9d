import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/** Hides the app in the app switcher. The system takes its picture before JavaScript could draw a cover. */
export const switcherCover = Platform.select({
	android: {
		blocksScreenshots: true,
		set: (isOn) => (isOn ? preventScreenCaptureAsync() : allowScreenCaptureAsync()),
	},
	ios: {
		blocksScreenshots: false,
		set: (isOn) => (isOn ? enableAppSwitcherProtectionAsync(FULL_BLUR) : disableAppSwitcherProtectionAsync()),
	},
});
