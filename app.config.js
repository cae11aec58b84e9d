const { PALETTE } = require('./lib/palette');
const { version } = require('./package.json');

const APP_ID = 'app.evenkeel';

// Expo's template and libraries ask for these. Evenkeel uses none: files go through the system's pickers.
const UNUSED_ANDROID_PERMISSIONS = [
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	'com.google.android.c2dm.permission.RECEIVE',
];

// expo-notifications brings these in for counts on the app's icon, which Evenkeel never shows.
const BADGE_PERMISSIONS = [
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'com.vivo.notification.permission.BADGE_ICON',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const WIDGET = {
	name: 'QuickLog',
	label: 'Quick log',
	description: 'Log a wave of heat or anxiety with one tap',
	previewImage: './assets/images/widget-preview.png',
	minWidth: '180dp',
	minHeight: '60dp',
	targetCellWidth: 3,
	targetCellHeight: 1,
	resizeMode: 'horizontal|vertical',
};

const WIDGET_FONTS = [
	'./assets/fonts/Figtree-SemiBold.ttf',
	'./node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Feather.ttf',
];

const HEALTH_KIT = {
	NSHealthShareUsageDescription:
		'Evenkeel reads how long you slept, to fill in your check-in. It reads nothing else.',
	NSHealthUpdateUsageDescription: 'Evenkeel never adds to or changes your health data.',
	background: false,
};

module.exports = {
	name: 'Evenkeel',
	slug: 'evenkeel',
	scheme: 'evenkeel',
	version,
	icon: './assets/images/icon.png',
	userInterfaceStyle: 'automatic',
	backgroundColor: PALETTE.late.background,
	ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
	android: {
		package: APP_ID,
		allowBackup: false,
		permissions: ['android.permission.health.READ_SLEEP'],
		blockedPermissions: [...UNUSED_ANDROID_PERMISSIONS, ...BADGE_PERMISSIONS],
		adaptiveIcon: {
			foregroundImage: './assets/images/adaptive-icon.png',
			backgroundColor: PALETTE.light.primary,
		},
	},
	web: { output: 'single', favicon: './assets/images/favicon.png' },
	plugins: [
		'expo-router',
		'expo-font',
		'expo-localization',
		'expo-secure-store',
		'@react-native-community/datetimepicker',
		['expo-local-authentication', { faceIDPermission: 'Evenkeel uses Face ID to unlock your diary.' }],
		'./plugins/withDiaryStorageSize',
		'./plugins/withoutRemotePush',
		['expo-notifications', { icon: './assets/images/notification-icon.png', color: PALETTE.light.primary }],
		['react-native-android-widget', { widgets: [WIDGET], fonts: WIDGET_FONTS }],
		'./plugins/withWidgetRowButton',
		'react-native-health-connect',
		'./plugins/withHealthPrivacyLink',
		['@kingstinct/react-native-healthkit', HEALTH_KIT],
		// Health Connect needs Android 8, and a build made with Xcode 27 needs scenes.
		['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
		[
			'expo-splash-screen',
			{
				image: './assets/images/splash.png',
				imageWidth: 120,
				// Dark in both themes, because it cannot know whether it is 3 am.
				backgroundColor: PALETTE.late.background,
			},
		],
	],
	experiments: { reactCompiler: true },
	extra: { apiUrl: process.env.API_URL },
};
