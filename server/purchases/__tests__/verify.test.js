import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@evenkeel/core/dates';
import { startBackend } from '../../../test/support/backend.js';
import { movableClock, planOf, verify } from '../../../test/support/paying.js';
import { recheckPurchases } from '../upkeep.js';

const clock = movableClock();
const backend = await startBackend({ now: clock.now });
after(backend.close);

async function buyer(product, paidAt) {
	const her = await backend.signIn();
	const storeToken = backend.storeToken(product, paidAt);
	return { her, storeToken, ...(await verify(her, storeToken, product)).body };
}

async function planAfter(days, { email }) {
	clock.passDays(days);
	await recheckPurchases(backend.services);
	const { tier, credits, purchases } = await planOf(await backend.signIn(email));
	return [tier, credits, ...purchases];
}

test('Plus lasts for its period, and each renewal extends it', async () => {
	const { her, storeToken, user, purchase } = await buyer('plus_month');
	assert.deepEqual([user.tier, user.plusExpiresAt], ['plus', purchase.expiresAt]);
	assert.deepEqual(await planAfter(29, her), ['plus', 0, 'active']);
	backend.renewPurchase(storeToken);
	assert.deepEqual(await planAfter(2, her), ['plus', 0, 'active']);
	assert.deepEqual(await planAfter(30, her), ['free', 0, 'expired']);
	backend.renewPurchase(storeToken);
	assert.deepEqual(await planAfter(5, her), ['plus', 0, 'active']);
});

test('the token decides the product', async () => {
	const { body } = await verify(await backend.signIn(), backend.storeToken('report_single'), 'plus_year');
	assert.deepEqual(
		[body.user.tier, body.user.reportCredits, body.purchase.product],
		['free', 1, 'report_single'],
	);
});

test('a token grants once, to one account', async () => {
	const { her, storeToken, purchase } = await buyer('report_single');
	const again = await verify(her, storeToken);
	assert.deepEqual([again.body.user.reportCredits, again.body.purchase], [1, purchase]);

	const other = await backend.signIn();
	assert.equal((await verify(other, storeToken)).status, 409);
	assert.deepEqual(await planOf(other), { tier: 'free', credits: 0, purchases: [], reports: [] });
});

test('after an account is deleted its payments stay spent, and a later renewal goes to her new account', async () => {
	const { her, storeToken } = await buyer('plus_month');
	const single = backend.storeToken('report_single');
	await verify(her, single);
	await backend.services.db.deleteFrom('users').where('id', '=', her.user.id).execute();

	const anew = await backend.signIn(her.email);
	for (const token of [storeToken, single]) assert.equal((await verify(anew, token)).status, 409);
	backend.renewPurchase(storeToken);
	assert.equal((await verify(anew, storeToken)).body.user.tier, 'plus');
});

test('a refund takes back only what it paid for', async () => {
	const { her, storeToken: year } = await buyer('plus_year');
	const [month, single] = [backend.storeToken('plus_month'), backend.storeToken('report_single')];
	for (const token of [month, single, backend.storeToken('report_single')]) await verify(her, token);

	[year, single].forEach(backend.refundPurchase);
	assert.deepEqual(await planAfter(1, her), ['plus', 1, 'active', 'active', 'refunded', 'refunded']);
	backend.refundPurchase(month);
	assert.deepEqual(await planAfter(1, her), ['free', 1, 'active', 'refunded', 'refunded', 'refunded']);
});

test('a pending payment grants nothing until it clears, and then needs no phone', async () => {
	const { her, user, purchase } = await buyer('plus_year', clock.now() + DAY_MS);
	assert.deepEqual([user.tier, purchase.state], ['free', 'pending']);
	assert.deepEqual(await planAfter(2, her), ['plus', 0, 'active']);
});

test('restoring a subscription that has run out does not shorten a newer one', async () => {
	const { her, user } = await buyer('plus_year');
	const { body } = await verify(her, backend.storeToken('plus_month', clock.now() - 40 * DAY_MS));
	assert.deepEqual([body.purchase.state, body.user.plusExpiresAt], ['expired', user.plusExpiresAt]);
});

test('an unknown, changed, empty or oversized token is refused', async () => {
	const her = await backend.signIn();
	const changed = backend.storeToken('report_single').replace('report_single', 'plus_year');
	for (const token of ['made-up', changed, backend.storeToken('other'), '', 'x'.repeat(20_001), undefined])
		assert.equal((await verify(her, token)).status, 400);
	assert.deepEqual((await planOf(her)).purchases, []);
	assert.equal((await verify(backend, backend.storeToken('plus_year'))).status, 401);
});
