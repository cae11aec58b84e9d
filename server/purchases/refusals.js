import { Refusal } from '../http/refusal.js';

export const unknownPurchase = () =>
	new Refusal(
		400,
		'unknown_purchase',
		'The store did not recognise this purchase. If you were charged, you can ask the store for a refund.',
	);

export const purchaseTaken = () =>
	new Refusal(
		409,
		'purchase_taken',
		'This purchase was made for another Evenkeel account. Sign in with that account to use it.',
	);

export const storeUnreachable = () =>
	new Refusal(
		503,
		'store_unreachable',
		'The store is not answering just now. Your purchase is safe, and we will try again.',
	);
