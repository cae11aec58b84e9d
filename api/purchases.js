export const verifyPurchase = (client, { product, storeToken }) =>
	client({ method: 'POST', url: '/purchases/verify', data: { product, storeToken } });
