import { isSubscription } from '@evenkeel/core/diary/plan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { billing } from '@/device/billing';
import { useAccount } from '@/hooks/account/useAccount';
import { useUser } from '@/hooks/diary/useUser';
import { retryOpenPurchases } from '@/services/purchases/openPurchases';
import { isRuledOut, redeem } from '@/services/purchases/redeem';

const OUTCOMES = { active: 'granted', pending: 'pending' };

/** How a sale ends up, or null when it turned out to be worth nothing. */
async function outcomeOf(account, sale) {
	try {
		return OUTCOMES[(await redeem(account, sale)).state] ?? null;
	} catch (error) {
		if (isRuledOut(error)) throw error;
		return sale.status === 'pending' ? 'pending' : 'unconfirmed';
	}
}

async function buy(account, product) {
	// If she has already paid for this and it has not arrived, she is not charged again.
	const unfinished = (await billing.restore()).find(
		(sale) => !sale.isFinished && isSubscription(sale.product) === isSubscription(product),
	);
	const earlier = unfinished && (await outcomeOf(account, unfinished).catch(() => null));
	if (earlier) return earlier;

	const sale = await billing
		.buy(product, { accountId: account.diary.userId })
		.catch(() => ({ status: 'failed' }));
	if (!sale.storeToken) return sale.status;
	return (await outcomeOf(account, { product, ...sale })) ?? 'failed';
}

async function restore(account) {
	const results = await Promise.allSettled((await billing.restore()).map((sale) => redeem(account, sale)));
	const states = results.map(({ value }) => value?.state);
	if (states.includes('active')) return 'restored';
	const refusal = results.find(({ reason }) => reason);
	if (refusal) throw refusal.reason;
	return states.includes('pending') ? 'pending' : 'nothing';
}

/**
 * The store's offers, with `buy(product)` and `restore()`. One runs at a time, and `busyWith` names it.
 * `outcome` is how the last one ended: granted, restored, nothing, pending, unconfirmed, cancelled or failed.
 */
export function useShop() {
	const account = useAccount();
	const isRunning = useRef(false);
	const { plusExpiresAt, reportCredits } = useUser();
	const plan = `${plusExpiresAt} ${reportCredits}`;
	const offers = useQuery({ queryKey: ['offers'], queryFn: () => billing.getProducts() });
	const errand = useMutation({
		mutationFn: (wish) => (wish === 'restore' ? restore(account) : buy(account, wish)),
		onMutate: () => plan,
		onSettled() {
			isRunning.current = false;
			retryOpenPurchases();
		},
	});

	// A second tap can land before the screen has disabled its button.
	function start(wish) {
		if (isRunning.current) return;
		isRunning.current = true;
		errand.mutate(wish);
	}

	// A purchase that she was told to wait for arrives in the background.
	const isOutdated = ['pending', 'unconfirmed'].includes(errand.data) && errand.context !== plan;

	return {
		offers,
		buy: start,
		restore: () => start('restore'),
		busyWith: errand.isPending ? errand.variables : null,
		outcome: isOutdated ? null : errand.data,
		error: errand.error,
	};
}
