import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { billing } from '@/device/billing';
import { launchApp, press, signInWith } from '@/test/native/support/phone';

const STORE = Platform.select({
	ios: { name: 'the App Store', host: 'apps.apple.com' },
	android: { name: 'Google Play', host: 'play.google.com' },
});

test('a subscription names her store and its renewal, and links to the privacy page', async () => {
	jest.spyOn(billing, 'getProducts').mockResolvedValueOnce([{ product: 'plus_year', price: '£34.99' }]);
	await signInWith();
	launchApp('/more/plan');
	await screen.findByText(new RegExp(`through ${STORE.name} .* renews automatically at £34.99 a year`));
	expect(Boolean(screen.queryByText('Terms of use'))).toBe(Platform.OS === 'ios');
	await press('Privacy policy');
	expect(await screen.findByText('Who can see it')).toBeTruthy();
});

test.each(['/more/plan', '/more/delete-account'])(
	'with Plus, %s leads to her store’s subscriptions',
	async (url) => {
		const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue();
		await signInWith({ user: { tier: 'plus', plusExpiresAt: '2999-01-01T00:00:00.000Z' } });
		launchApp(url);
		await press('Manage subscription');
		expect(openURL).toHaveBeenCalledWith(expect.stringContaining(STORE.host));
	},
);
