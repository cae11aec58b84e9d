const { PALETTE } = require('./lib/palette');
const { version } = require('./package.json');

const APP_ID = 'app.evenkeel';

module.exports = {
	name: 'Evenkeel',
	slug: 'evenkeel',
	scheme: 'evenkeel',
	version,
	icon: './assets/images/icon.png',
	userInterfaceStyle: 'automatic',
	ios: { bundleIdentifier: APP_ID, supportsTablet: true, config: { usesNonExemptEncryption: false } },
	android: {
		package: APP_ID,
		allowBackup: false,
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
		[
			'expo-splash-screen',
			{
				image: './assets/images/splash.png',
				imageWidth: 120,
				backgroundColor: PALETTE.light.background,
				dark: { backgroundColor: PALETTE.dark.background },
			},
		],
	],
	experiments: { reactCompiler: true },
	extra: { apiUrl: process.env.API_URL },
};
