import { purchaseStateAt } from '@evenkeel/core/diary/plan';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { billing } from '@/device/billing';
import { onReturnToApp } from '@/device/lifecycle';
import { useAccount } from '@/hooks/account/useAccount';
import { isRuledOut, redeem } from '@/hooks/plan/redeem';
import { queryClient } from '@/hooks/queryClient';
import { useIsOnline } from '@/hooks/useIsOnline';

const RETRY_MS = 30_000;
const queryKey = ['purchaseUpkeep'];

/** Verifies what the store still holds, and any renewal that is due. Resolves to whether some are still waiting. */
async function catchUp(account) {
	const [sales, purchases] = await Promise.all([billing.restore(), account.diary.read('purchases')]);
	const open = [
		...sales.filter(({ isFinished }) => !isFinished),
		...purchases.filter((purchase) => purchaseStateAt(purchase, Date.now()) !== purchase.state),
	];
	const results = await Promise.allSettled(open.map((sale) => redeem(account, sale)));
	return results.some(({ value, reason }) => (reason ? !isRuledOut(reason) : value.state === 'pending'));
}

export const retryOpenPurchases = () => queryClient.invalidateQueries({ queryKey });

/** Finishes purchases that were cut short: at launch, on each return, on reconnecting, and while any wait. */
export function usePurchaseUpkeep() {
	const account = useAccount();
	useQuery({
		queryKey,
		queryFn: () => catchUp(account),
		enabled: useIsOnline(),
		refetchInterval: ({ state }) => (state.data ? RETRY_MS : false),
		notifyOnChangeProps: [],
		gcTime: 0,
	});
	useEffect(() => onReturnToApp(retryOpenPurchases), []);
}
