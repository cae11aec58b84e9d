import { registerRootComponent } from 'expo';

if (__DEV__) {
	// NativeWind throws if its stylesheet is injected after its runtime has started.
	require('@/global.css');
	// The router's own entry notices new routes as they are written.
	require('expo-router/entry');
} else {
	registerRootComponent(require('@/components/entry/SplitRouter').default);
}
