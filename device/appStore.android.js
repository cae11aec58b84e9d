export const appStore = {
	name: 'Google Play',
	subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
};
