// Metro puts this in place of device/billing.js when APP_VARIANT is "demo". No money moves.
import { isSubscription } from '@evenkeel/core/diary/plan';
import { newId } from '@/device/ids';
import { storage } from '@/device/storage';
import { writeStoreToken } from './store-tokens.js';

const LEDGER = 'stand-in-store';
const PRICES = { plus_year: '$39.99', plus_month: '$5.99', report_single: '$3.99' };

// A sale is dated a little early, so that a phone whose clock runs fast does not make it look pending.
const CLEARS_IN_MS = { succeed: -60_000, pend: 60_000 };

let answer = 'succeed';

// From the console or a test: standInStore.answerWith('succeed' | 'fail' | 'cancel' | 'pend').
globalThis.standInStore = { answerWith: (next) => void (answer = next) };

const readLedger = async () => JSON.parse(await storage.getItem(LEDGER)) ?? [];

const changeLedger = (revise) =>
	storage.exclusive(LEDGER, async () => storage.setItem(LEDGER, JSON.stringify(revise(await readLedger()))));

export const billing = {
	getProducts: async () => Object.entries(PRICES).map(([product, price]) => ({ product, price })),

	async buy(product) {
		if (answer === 'fail') throw new Error('The stand-in store was told to fail.');
		if (answer === 'cancel') return { status: 'cancelled' };
		const storeToken = writeStoreToken({ id: newId(), product, paidAt: Date.now() + CLEARS_IN_MS[answer] });
		await changeLedger((sales) => [...sales, { product, storeToken, isFinished: false }]);
		return { status: answer === 'pend' ? 'pending' : 'purchased', storeToken };
	},

	restore: async () =>
		(await readLedger()).filter((sale) => isSubscription(sale.product) || !sale.isFinished),

	finish: (storeToken) =>
		changeLedger((sales) =>
			sales.map((sale) => (sale.storeToken === storeToken ? { ...sale, isFinished: true } : sale)),
		),
};
