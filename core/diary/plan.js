/** Whether Plus is in force at an instant. The phone asks too, so a lapse holds offline. */
export function hasPlus({ tier, plusExpiresAt }, now) {
	return tier === 'plus' && Date.parse(plusExpiresAt) > new Date(now).getTime();
}

/** What the stores sell, by the product id that both use. */
export const PRODUCTS = {
	plus_year: 'Plus, yearly',
	plus_month: 'Plus, monthly',
	report_single: 'One report',
};

export const isSubscription = (product) => product !== 'report_single';

/** A purchase's state at an instant: a subscription runs out without word from the server. */
export const purchaseStateAt = ({ state, expiresAt }, now) =>
	state === 'active' && Date.parse(expiresAt) <= now ? 'expired' : state;

/** What would pay for her next report: 'plus', 'credit' or null. Plus leaves her credits untouched. */
export function reportPayment(user, now) {
	if (hasPlus(user, now)) return 'plus';
	return user.reportCredits > 0 ? 'credit' : null;
}
