// Each fake replaces only a library's native module, so the library's own JavaScript runs as on a phone.
const { NativeModules, Platform } = require('react-native');
const { healthConnectModule, healthKitObject } = require('./fakeHealthStore');
const { androidWidgetModule } = require('./fakeLauncher');
const { expoNetworkModule, sendRequest } = require('./fakeNetwork');
const { notificationModules } = require('./fakeNotifications');
const { speechModule } = require('./fakeSpeech');

Object.assign(globalThis.expo.modules, notificationModules, {
	ExpoNetwork: expoNetworkModule,
	ExpoSpeech: speechModule,
});
Object.assign(NativeModules.Networking, { sendRequest });
Object.assign(
	NativeModules,
	Platform.OS === 'android'
		? { AndroidWidget: androidWidgetModule, HealthConnect: healthConnectModule }
		: { NitroModules: {} },
);

jest.doMock('react-native-nitro-modules', () => {
	if (!NativeModules.NitroModules) throw new Error('NitroModules are not supported in Expo Go');
	return { NitroModules: { createHybridObject: healthKitObject } };
});

// These phones run a build of their own. jest-expo's default is Expo Go.
delete require('expo-modules-core').NativeModulesProxy.ExpoGo;
