// Packages that libraries import for features that Evenkeel does not use. Metro and Jest load each as an empty module.
module.exports = [
	// NativeWind's transition and animation classes, which tailwind.config.js switches off.
	'react-native-reanimated',
	'react-native-worklets',
	// expo-router's NativeTabs icons and Stack.Toolbar, on Android.
	'expo-symbols',
	'@expo/ui/jetpack-compose',
];
