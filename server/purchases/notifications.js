import * as z from 'zod';
import { Refusal } from '../http/refusal.js';
import { applyReceipt, buyerOf, confirmDelivery } from './applyReceipt.js';
import { fetchReceipt } from './receipts.js';

const pushedMessage = z.object({ message: z.object({ data: z.base64() }) });

function subscriptionTokenIn({ message }) {
	try {
		return JSON.parse(Buffer.from(message.data, 'base64')).subscriptionNotification?.purchaseToken;
	} catch {
		throw new Refusal(400, 'invalid', 'The message must hold JSON.');
	}
}

async function holderOf(db, purchaseId) {
	if (!purchaseId) return undefined;
	const held = await db
		.selectFrom('store_purchases')
		.select('user_id')
		.where('id', '=', purchaseId)
		.executeTakeFirst();
	return held?.user_id;
}

async function followUp(services, storeToken) {
	const { db } = services;
	const receipt = await fetchReceipt(services, storeToken);
	const userId =
		(await buyerOf(db, receipt)) ??
		(await holderOf(db, receipt.id)) ??
		(await holderOf(db, receipt.earlierId));
	// Left unacknowledged, it is refunded unless her phone claims it.
	if (!userId) return;
	await applyReceipt(services, userId, receipt);
	await confirmDelivery(receipt);
}

/** Google Play's notifications, for what she does outside the app. Each only says which token to ask Google about. */
export async function storeNotificationRoutes(app, { services }) {
	const { googleNotificationSecret: secret, keys } = services;
	if (!secret) return;

	app.post(
		'/purchases/google-notifications',
		{ schema: { hide: true, querystring: z.object({ secret: z.string() }), body: pushedMessage } },
		async ({ query, body }, reply) => {
			if (keys.hash('notification', query.secret) !== keys.hash('notification', secret))
				throw new Refusal(403, 'wrong_secret', 'That is not the notification secret.');
			const storeToken = subscriptionTokenIn(body);
			try {
				if (typeof storeToken === 'string') await followUp(services, storeToken);
			} catch (error) {
				// Google sends it again after any error, which cannot help a token that was refused.
				if (!(error instanceof Refusal && error.statusCode < 500)) throw error;
			}
			return reply.code(204).send();
		},
	);
}
