import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@evenkeel/core/dates';
import { composeInWorker } from '@evenkeel/server/reports/makeReport';
import { readStoreToken, writeStoreToken } from './store-tokens.js';

const PERIOD_DAYS = { plus_month: 30, plus_year: 365 };

/** The server's side of the stand-in store, and the switch that fails reports. Nothing renews unless told to. */
export function payingStandIn({ now = Date.now } = {}) {
	const payments = new Map();
	const refunded = new Set();
	const paymentsOn = (storeToken) => payments.get(storeToken) ?? 1;

	const store = {
		name: 'stand-in',
		issued: (storeToken) => Boolean(readStoreToken(storeToken)),
		async lookUp(storeToken) {
			const { id, product, paidAt } = readStoreToken(storeToken);
			const status = paidAt > now() ? 'pending' : 'paid';
			return {
				purchaseKey: id,
				paymentKey: `${id}:${paymentsOn(storeToken)}`,
				product,
				status: refunded.has(storeToken) ? 'refunded' : status,
				boughtAt: paidAt,
				...(product in PERIOD_DAYS && {
					endsAt: paidAt + paymentsOn(storeToken) * PERIOD_DAYS[product] * DAY_MS,
					renews: true,
				}),
			};
		},
	};

	let reportsFail = false;
	function composeReport(input, signal) {
		if (reportsFail) throw new Error('Reports were told to fail.');
		return composeInWorker(input, signal);
	}

	return {
		services: { stores: [store], composeReport },
		controls: {
			failReports: (on) => void (reportsFail = on),
			storeToken: (product, paidAt = now()) => writeStoreToken({ id: randomUUID(), product, paidAt }),
			renewPurchase: (storeToken) => void payments.set(storeToken, paymentsOn(storeToken) + 1),
			refundPurchase: (storeToken) => void refunded.add(storeToken),
		},
	};
}
