import { registerRootComponent } from 'expo';

// The dev server keeps the router's own entry, which notices new routes as they are written.
if (__DEV__) require('expo-router/entry');
else registerRootComponent(require('@/components/entry/SplitRouter').default);
