export const appStore = {
	name: 'the App Store',
	subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
	// Apple's standard licence applies to any app that has none of its own.
	termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
};
